import regex

# A mark between two Latin letters is an apostrophe. A Hangul particle may follow a closing mark.
QUOTED_PHRASE_PATTERN = regex.compile(
    r"""(?|
        ["“「『] (.+?) ["”」』]
        | ‘ ([^‘]+?) ’ (?![\p{Latin}\d])
        | (?<![\p{Latin}\d]) ['‘] (.+?) ['’] (?![\p{Latin}\d])
    )""",
    regex.VERBOSE,
)


def find_quoted_phrases(text: str) -> list[str]:
    return [phrase.strip() for phrase in QUOTED_PHRASE_PATTERN.findall(text)]
