import pytest

from fanchant.features.ingestion.errors import NotAFeedError
from tests.ingestion.feeds import build_atom, build_item, build_rss, parse_entries, parse_item

EUC_KR_DECLARATION = '<?xml version="1.0" encoding="euc-kr"?>'


def test_missing_title_comes_from_the_text():
    body = "<p>Encore night.</p><p>https://short.example/a <a>#<span>TWICE</span></a></p>"

    entry = parse_item(build_item(title="", body=body))

    assert (entry.title, entry.summary) == ("Encore night.", "")


def test_long_untitled_text_is_split_at_a_sentence():
    remainder = "And then " * 20 + "home."

    entry = parse_item(build_item(title="", body=f"The encore ran for an hour. {remainder}"))

    assert (entry.title, entry.summary) == ("The encore ran for an hour.", remainder)


def test_entry_without_text_is_titled_by_its_source():
    assert parse_item(build_item(title=""), name="Front Row").title == "Front Row"


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("IU&rsquo;s encore", "IU’s encore"),
        ("IU&amp;#8217;s encore", "IU’s encore"),
        ("<b>IU</b> returns<br/>today", "IU returns today"),
        ("&TEAM sing R&B", "&TEAM sing R&B"),
        ("드라마 <도깨비> and <A Love Song>", "드라마 <도깨비> and <A Love Song>"),
    ],
)
def test_title_is_plain_text(title, expected):
    assert parse_item(build_item(title=title)).title == expected


def test_summary_omits_scripts_and_the_blog_footer():
    body = (
        "<script>run()</script><p>Tickets are out.</p><p>The post Tour appeared first on Wire.</p>"
    )

    assert parse_item(build_item(body=body)).summary == "Tickets are out."


def test_summary_omits_the_forum_footer():
    body = "Tickets are out. submitted by <a>/u/twice_fan</a><br/><a>[link]</a> <a>[comments]</a>"

    assert parse_item(build_item(body=body)).summary == "Tickets are out."


def test_summary_is_never_the_whole_article():
    assert len(parse_item(build_item(body="word " * 2_000)).summary) <= 280


def test_hashtags_are_read_from_the_title_and_the_text():
    entry = parse_item(build_item(title="#BTS! today", body="<a>#<span>뷔</span></a> #bts"))

    assert entry.text_hashtags == ["bts", "뷔"]


@pytest.mark.parametrize(
    "item",
    [
        build_item(link="javascript:alert(1)"),
        build_item(link=""),
        build_item('<media:content url="a.jpg"><media:rating>adult</media:rating></media:content>'),
    ],
)
def test_unusable_entry_is_skipped(item):
    assert parse_entries(build_rss(item)) == []


def test_relative_link_resolves_against_the_feed():
    assert parse_item(build_item(link="/2027/tour")).url == "https://news.example/2027/tour"


def test_original_link_is_preferred_to_the_feed_proxy_link():
    element = "<feedburner:origLink>https://news.example/tour</feedburner:origLink>"

    entry = parse_item(build_item(element, link="https://proxy.example/~r/1"))

    assert entry.url == "https://news.example/tour"


def test_alternate_link_is_preferred_to_the_comments_link():
    links = '<link rel="replies" href="/a#comments"/><link rel="alternate" href="/a"/>'

    [entry] = parse_entries(build_atom(links))

    assert entry.url == "https://news.example/a"


@pytest.mark.parametrize(
    ("title", "encoding"), [("컴백", "euc-kr"), ("컴백 똠얌꿍", "cp949"), ("컴백", "utf-8")]
)
def test_feed_that_declares_euc_kr_is_decoded(title, encoding):
    document = EUC_KR_DECLARATION + build_rss(build_item(title=title))

    assert [entry.title for entry in parse_entries(document.encode(encoding))] == [title]


def test_blank_line_before_the_declaration_is_ignored():
    document = f"\r\n{EUC_KR_DECLARATION}{build_rss(build_item(title='컴백'))}"

    assert [entry.title for entry in parse_entries(document.encode("euc-kr"))] == ["컴백"]


def test_truncated_syllable_does_not_affect_other_text():
    document = EUC_KR_DECLARATION + build_rss(build_item(title="컴백", body="요약"))
    content = document.encode("euc-kr").replace(b"\xe0</description>", b"</description>")

    [entry] = parse_entries(content)

    assert (entry.title, entry.summary) == ("컴백", "요\ufffd")


def test_feed_with_an_unescaped_ampersand_is_read():
    document = build_rss(build_item(title="Q&A")).replace("&amp;", "&")

    assert [entry.title for entry in parse_entries(document)] == ["Q&A"]


@pytest.mark.parametrize("content", ["", "<html><body>Accept cookies</body></html>", __file__])
def test_other_document_is_not_a_feed(content):
    with pytest.raises(NotAFeedError):
        parse_entries(content)


@pytest.mark.parametrize(
    ("element", "expected"),
    [
        ('<media:statistics views="66195"/>', 66_195),
        ("<slash:comments>12</slash:comments>", 12),
        ('<media:statistics views="-1"/>', 0),
        (f'<media:statistics views="{"9" * 30}"/>', 0),
    ],
)
def test_engagement_count_is_read(element, expected):
    assert parse_item(build_item(element)).engagement_count == expected


def test_source_can_ignore_engagement():
    item = build_item('<media:statistics views="66195"/>')

    assert parse_item(item, ignores_engagement=True).engagement_count == 0
