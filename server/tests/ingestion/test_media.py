import pytest

from fanchant.models.sources import SourceType
from tests.ingestion.feeds import build_atom, build_item, parse_entries, parse_item

VIDEO_PAGE_URL = "https://www.youtube.com/watch?v=abcDEF12345"
PHOTO_MARKUP = '<img src="https://cdn.example/stage.jpg">'


@pytest.mark.parametrize(
    "body",
    [
        '<img src="https://cdn.example/open.gif" width="1" height="1">',
        '<img src="https://pixel.blog.example/b.gif?post=1">',
        '<img src="https://cdn.example/twitter_icon_large.png">',
        '<a href="https://social.example/sharer.php?u=a"><img src="https://cdn.example/f.png"></a>',
        '<img src="https://0.gravatar.com/avatar/fb95?s=96">',
        '<img class="avatar photo" src="https://cdn.example/mina.jpg">',
        '<img src="https://s.example/images/core/emoji/17/72x72/1f49c.png">',
    ],
)
def test_decorative_image_is_no_thumbnail(body):
    assert parse_item(build_item(body=body)).thumb_url is None


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ('<img src="/a.jpg">', "https://news.example/a.jpg"),
        ('<img src="//cdn.example/a.jpg">', "https://cdn.example/a.jpg"),
        ('<img src="http://cdn.example/a.jpg">', "https://cdn.example/a.jpg"),
        ('<img src="/grey.png" data-src="/a.jpg">', "https://news.example/a.jpg"),
        ('<img src="data:," srcset="/s.jpg 300w, /a.jpg 900w">', "https://news.example/a.jpg"),
        ('<img src="/logo.png"><img src="/a.jpg" width="100%">', "https://news.example/a.jpg"),
        ('<img src="/fashion-icon-jennie.jpg">', "https://news.example/fashion-icon-jennie.jpg"),
        ('<img src="https://i.pinimg.com/236x/a.jpg">', "https://i.pinimg.com/736x/a.jpg"),
    ],
)
def test_thumbnail_is_found_in_the_markup(body, expected):
    assert parse_item(build_item(body=body)).thumb_url == expected


def test_blogger_preview_is_replaced_by_the_full_image():
    thumbnail = '<media:thumbnail url="https://1.bp.blogspot.com/x/s72-c/a.jpg" width="72"/>'

    assert parse_item(build_item(thumbnail)).thumb_url == "https://1.bp.blogspot.com/x/s1200/a.jpg"


def test_wide_rendition_is_preferred_to_a_narrow_one():
    images = '<media:content url="/s.jpg" width="140"/><media:content url="/a.jpg" width="460"/>'

    assert parse_item(build_item(images)).thumb_url == "https://news.example/a.jpg"


def test_image_site_entry_links_to_its_page_and_shows_its_enclosure():
    document = build_atom(
        '<title>Encore</title><link rel="alternate" type="text/html" href="https://photos.example/1"/>'
        '<content type="html">&lt;img src="https://photos.example/1_m.jpg"&gt;</content>'
        '<link rel="enclosure" type="image/jpeg" href="https://photos.example/1_b.jpg"/>'
    )

    [entry] = parse_entries(document, source_type=SourceType.IMAGE)

    assert (entry.url, entry.thumb_url, entry.media_kind) == (
        "https://photos.example/1",
        "https://photos.example/1_b.jpg",
        "photo",
    )


def test_video_file_declared_as_an_image_is_a_playable_gif():
    item = build_item(
        '<media:content url="/a.mp4" type="video/mp4" medium="image">'
        '<media:thumbnail url="/a.png"/></media:content>'
    )

    entry = parse_item(item, source_type=SourceType.SOCIAL)

    assert (entry.media_kind, entry.media_url, entry.thumb_url) == (
        "gif",
        "https://news.example/a.mp4",
        "https://news.example/a.png",
    )


def test_gifv_image_is_a_gif():
    entry = parse_item(build_item(body='<img src="/a.gifv">'), source_type=SourceType.FAN)

    assert (entry.media_kind, entry.thumb_url) == ("gif", "https://news.example/a.gif")


def test_video_site_page_gets_an_embed_url():
    entry = parse_item(build_item(link=VIDEO_PAGE_URL))

    assert entry.embed_url == "https://www.youtube.com/embed/abcDEF12345?playsinline=1"


def test_iframe_of_an_unknown_site_is_not_embedded():
    item = build_item(body='<iframe src="https://ads.example/player"></iframe>')

    assert parse_item(item).embed_url is None


def test_phone_sized_video_rendition_is_chosen():
    item = build_item(
        '<media:content url="/2160.mp4" type="video/mp4" height="2160"/>'
        '<media:content url="/1080.webm" type="video/webm" height="1080"/>'
        '<media:content url="/720.mp4" type="video/mp4" height="720"/>'
    )

    assert parse_item(item).media_url == "https://news.example/720.mp4"


@pytest.mark.parametrize(
    ("source_type", "item", "expected"),
    [
        (SourceType.NEWS, build_item(body=PHOTO_MARKUP), "news"),
        (SourceType.NEWS, build_item(body=f'<iframe src="{VIDEO_PAGE_URL}"></iframe>'), "news"),
        (SourceType.FAN, build_item(body=f'<iframe src="{VIDEO_PAGE_URL}"></iframe>'), "video"),
        (SourceType.FAN, build_item(body=PHOTO_MARKUP), "photo"),
        (SourceType.FAN, build_item(body=PHOTO_MARKUP + "A long review. " * 50), "news"),
        (SourceType.FAN, build_item('<enclosure url="/1.m4a" type="audio/x-m4a"/>'), "music"),
        (SourceType.SOCIAL, build_item(body="Only text"), "news"),
        (SourceType.OFFICIAL, build_item(link=VIDEO_PAGE_URL, title="FANCY M/V"), "video"),
        (
            SourceType.OFFICIAL,
            build_item(link=VIDEO_PAGE_URL, title="FANCY (Official Audio)"),
            "music",
        ),
    ],
)
def test_media_kind_follows_the_media_and_the_source_type(source_type, item, expected):
    assert parse_item(item, source_type=source_type).media_kind == expected


def test_blog_article_with_a_short_excerpt_is_news():
    full_text = (
        f"<content:encoded><![CDATA[{PHOTO_MARKUP}{'A long review. ' * 50}]]></content:encoded>"
    )

    entry = parse_item(build_item(full_text, body="A review."), source_type=SourceType.FAN)

    assert entry.media_kind == "news"
