from fanchant.adapters.source_fetcher import SourceDocument
from fanchant.features.curation.page_metadata import parse_page_metadata

PAGE_URL = "https://news.example/a"


def test_page_without_open_graph_tags_uses_its_title():
    document = SourceDocument(PAGE_URL, b"<title>Encore night</title>")

    assert parse_page_metadata(document).title == "Encore night"


def test_encoding_is_read_from_the_markup():
    content = '<meta charset="shift_jis"><title>来日</title>'.encode("shift_jis")

    assert parse_page_metadata(SourceDocument(PAGE_URL, content)).title == "来日"


def test_korean_encoding_is_read_from_the_header():
    content = "<title>컴백</title>".encode("euc-kr")
    document = SourceDocument(PAGE_URL, content, "text/html; charset=EUC-KR")

    assert parse_page_metadata(document).title == "컴백"
