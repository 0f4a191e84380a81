"""Reads a page's Open Graph tags."""

from dataclasses import dataclass

from selectolax.lexbor import LexborHTMLParser

from fanchant.adapters.source_fetcher import SourceDocument
from fanchant.features.ingestion.korean_encoding import decode_korean_document
from fanchant.features.ingestion.plain_text import clean_text
from fanchant.features.ingestion.urls import resolve_media_url


@dataclass(frozen=True)
class PageMetadata:
    title: str = ""
    description: str = ""
    site_name: str = ""
    image_url: str | None = None


def parse_page_metadata(document: SourceDocument) -> PageMetadata:
    page = LexborHTMLParser(decode_korean_document(document) or document.content, encoding=True)

    def find_content(*names: str) -> str:
        for name in names:
            tag = page.css_first(f'meta[property="{name}"], meta[name="{name}"]')
            if tag and (content := clean_text(tag.attributes.get("content") or "")):
                return content
        return ""

    title_tag = page.css_first("title")
    return PageMetadata(
        title=find_content("og:title", "twitter:title")
        or clean_text(title_tag.text() if title_tag else ""),
        description=find_content("og:description", "description"),
        site_name=find_content("og:site_name"),
        image_url=resolve_media_url(find_content("og:image", "twitter:image"), document.url),
    )
