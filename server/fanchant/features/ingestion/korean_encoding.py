import re

from fanchant.adapters.source_fetcher import SourceDocument

DECLARATION_BYTE_COUNT = 1_024
EUC_KR_DECLARATION_PATTERN = re.compile(
    rb"""(?:charset|encoding)=["']?(?:euc-kr|ks_c_5601-1987)""", re.IGNORECASE
)


def decode_korean_document(document: SourceDocument) -> str | None:
    """Return the text of a document that declares EUC-KR, and None for any other.

    Korean sites mean its superset CP949, or have moved to UTF-8. After one byte outside EUC-KR,
    feedparser would read the whole document as Windows-1252.
    """
    declarations = document.content_type.encode() + document.content[:DECLARATION_BYTE_COUNT]
    if not EUC_KR_DECLARATION_PATTERN.search(declarations):
        return None
    try:
        return document.content.decode("utf-8-sig")
    except UnicodeDecodeError:
        return document.content.decode("cp949", errors="replace")
