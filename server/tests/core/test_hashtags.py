import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanchant.text.hashtags import extract_hashtags, normalize_hashtag


def test_hashtags_are_extracted_in_any_script_without_duplicates():
    assert extract_hashtags("#뷔 #ลิซ่า #BTS! #bts") == ["뷔", "ลิซ่า", "bts"]


def test_decomposed_hangul_matches_composed_hangul():
    assert extract_hashtags(unicodedata.normalize("NFD", "#보라해")) == ["보라해"]


def test_hashtags_without_spaces_are_separated():
    assert extract_hashtags("❤️#BTS#ARMY") == ["bts", "army"]


@pytest.mark.parametrize("text", ["debuts at #1", "https://a.example/page#top", "C# and F#", "#️⃣"])
def test_other_uses_of_the_number_sign_are_not_hashtags(text):
    assert extract_hashtags(text) == []


def test_category_becomes_one_hashtag():
    assert normalize_hashtag("Stray Kids") == "straykids"


@given(st.text())
def test_normalization_is_idempotent(label):
    hashtag = normalize_hashtag(label)

    assert normalize_hashtag(hashtag) == hashtag


@given(st.lists(st.text(), max_size=5).map(" #".join))
def test_stored_hashtag_is_extracted_unchanged(text):
    for hashtag in extract_hashtags(text):
        assert extract_hashtags(f"#{hashtag}") == [hashtag]
