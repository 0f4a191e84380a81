import regex

GRAPHEME_PATTERN = regex.compile(r"\X")


def count_graphemes(text: str) -> int:
    return len(GRAPHEME_PATTERN.findall(text))


def truncate_graphemes(text: str, maximum_length: int) -> str:
    """Shorten text to maximum_length grapheme clusters, the last being an ellipsis."""
    if len(text) <= maximum_length:
        return text
    match = regex.match(rf"(\X{{{maximum_length - 1}}})\X\X", text)
    return match[1].rstrip() + "…" if match else text
