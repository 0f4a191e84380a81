import regex

GRAPHEME_PATTERN = regex.compile(r"\X")


def count_graphemes(text: str) -> int:
    return len(GRAPHEME_PATTERN.findall(text))


def truncate_graphemes(text: str, maximum_length: int) -> str:
    """Shorten text to maximum_length grapheme clusters, the last being an ellipsis."""
    if len(text) <= maximum_length:
        return text
    graphemes = GRAPHEME_PATTERN.findall(text)
    if len(graphemes) <= maximum_length:
        return text
    return "".join(graphemes[: maximum_length - 1]).rstrip() + "…"
