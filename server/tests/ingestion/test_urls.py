import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanchant.features.ingestion.urls import canonicalize_url, resolve_media_url, resolve_web_url

words = st.text("abcXYZ019-뷔é", min_size=1, max_size=8)
hosts = st.sampled_from(["news.example", "blog.news.example", "news.example:8443"])
paths = st.lists(words, max_size=3).map(lambda segments: "/".join(["", *segments]))
parameter_lists = st.lists(st.builds("{}={}".format, words, words), max_size=4)


def build_url(host, path, parameters):
    return f"https://{host}{path}?{'&'.join(parameters)}"


urls = st.builds(build_url, hosts, paths, parameter_lists)


@given(urls)
def test_canonicalization_is_idempotent(url):
    assert canonicalize_url(canonicalize_url(url)) == canonicalize_url(url)


@given(urls, st.sampled_from(["&utm_source=x", "&fbclid=1", "&gclid=1", "&ref=rss", "#comments"]))
def test_tracking_suffix_is_ignored(url, suffix):
    assert canonicalize_url(url + suffix) == canonicalize_url(url)


@given(urls, st.sampled_from(["http://", "https://www.", "HTTP://M."]))
def test_scheme_and_host_prefix_are_ignored(url, prefix):
    assert canonicalize_url(url.replace("https://", prefix)) == canonicalize_url(url)


@given(hosts, paths, parameter_lists)
def test_parameter_order_is_ignored(host, path, parameters):
    reordered_url = build_url(host, path, reversed(parameters))

    assert canonicalize_url(reordered_url) == canonicalize_url(build_url(host, path, parameters))


@given(urls, st.lists(words, min_size=2, max_size=2, unique=True))
def test_article_id_in_the_query_is_kept(url, article_ids):
    assert len({canonicalize_url(f"{url}&id={article_id}") for article_id in article_ids}) == 2


@given(st.text() | st.text("ab.:/[]@%?#0 ").map("https://{}".format))
def test_every_resolved_url_has_a_canonical_form(reference):
    url = resolve_web_url(reference, "https://news.example/")

    assert url is None or canonicalize_url(url).startswith("https://")


def test_hangul_path_equals_its_escaped_form():
    assert canonicalize_url("https://news.example/뷔/") == canonicalize_url(
        "https://news.example/%eb%b7%94"
    )


@pytest.mark.parametrize(
    "url",
    [
        "https://www.youtube.com/watch?feature=share&v=abcDEF12345&t=9",
        "https://m.youtube.com/shorts/abcDEF12345",
        "https://youtu.be/abcDEF12345?si=x",
        "https://www.youtube-nocookie.com/embed/abcDEF12345",
    ],
)
def test_video_addresses_share_one_canonical_url(url):
    assert canonicalize_url(url) == "https://youtube.com/watch?v=abcDEF12345"


@pytest.mark.parametrize(
    "reference",
    [
        "javascript:alert(1)",
        "data:text/html,x",
        "https://",
        "https://[bad",
        "https://news.example:port/",
        "https://user@news.example/",
        "https://news.example/\x00",
        f"https://news.example/{'뷔' * 300}",
    ],
)
def test_unusable_reference_is_rejected(reference):
    assert resolve_web_url(reference) is None


def test_cleartext_media_is_upgraded():
    assert resolve_media_url("http://cdn.example/a.jpg") == "https://cdn.example/a.jpg"


def test_media_on_a_custom_port_keeps_its_scheme():
    assert resolve_media_url("http://cdn.example:8000/a.jpg") == "http://cdn.example:8000/a.jpg"
