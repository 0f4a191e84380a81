"""The format of tagging.toml and common_words.txt."""

from pydantic import BaseModel

from fanchant.catalog.files import read_text_file, read_toml_file


class NameLists(BaseModel, extra="forbid"):
    unique: list[str]
    likely: list[str]
    shared: list[str]
    common: list[str]
    frequent: list[str]
    group_only: list[str]
    excluded_phrases: list[str]


class ContextTerms(BaseModel, extra="forbid", str_to_lower=True):
    kpop: set[str]
    entertainment: set[str]
    unrelated: set[str]
    roles: set[str]
    verbs: set[str]
    surnames: set[str]
    particles: set[str]


class Vocabulary(BaseModel, extra="forbid"):
    names: NameLists
    context: ContextTerms
    common_words: set[str]


def read_common_words() -> set[str]:
    lines = read_text_file("common_words.txt").splitlines()
    return {word for line in lines if not line.startswith("#") for word in line.split()}


VOCABULARY = Vocabulary(**read_toml_file("tagging.toml"), common_words=read_common_words())
