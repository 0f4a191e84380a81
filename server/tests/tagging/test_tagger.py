import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from fanchant.catalog.artists import read_catalog_artists
from fanchant.models.artists import ArtistType

ARTISTS = [artist for artist in read_catalog_artists() if artist.type != ArtistType.ENTERTAINMENT]


@pytest.mark.parametrize(
    ("title", "expected"),
    [("BTS가 컴백", ["bts"]), ("아이브가", ["ive"]), ("에스파에게도 봄이 왔다", ["aespa"])],
)
def test_name_matches_before_a_korean_particle(tagger, title, expected):
    assert tagger.detect_artist_ids(title) == expected


@pytest.mark.parametrize(
    ("title", "expected"), [("Stray Kids’ Felix", ["stray-kids"]), ("Big Bang's tour", ["bigbang"])]
)
def test_name_matches_before_a_possessive(tagger, title, expected):
    assert tagger.detect_artist_ids(title) == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("A night with Le Sserafim", ["le-sserafim"]),
        ("A night with Jang Wonyoung", ["ive"]),
        ("A night with (G)I-DLE", ["i-dle"]),
        ("A night with ＡＴＥＥＺ", ["ateez"]),
        ("오늘의 스트레이키즈", ["stray-kids"]),
        (unicodedata.normalize("NFD", "오늘의 트와이스"), ["twice"]),
    ],
)
def test_unique_name_matches_in_any_casing_and_spacing(tagger, title, expected):
    assert tagger.detect_artist_ids(title) == expected


@pytest.mark.parametrize("title", ["LIVE", "아이브로우", "Exodus of talent", "앙카라 도착"])
def test_name_inside_a_word_is_ignored(tagger, title):
    assert tagger.detect_artist_ids(title) == []


@pytest.mark.parametrize(
    "title",
    [
        "Think Twice Before",
        "Oscar Winner",
        "우리 아이들",
        "Seventeen Injured In Motorway Crash",
        "MAN WINS LOTTERY TWICE IN ONE WEEK",
        "Soundbar Sales Climb Again - TWICE",
        "Polls open at noon and close by 2PM",
        "Rain delays K-pop concert",
        "The 8 Best K-pop Songs Of The Year",
        "I've been a K-pop fan for ten years",
        "Actress wears a pink dress and new jeans on tour",
        "아이들이 좋아하는 K팝",
    ],
)
def test_common_word_without_enough_evidence_is_ignored(tagger, title):
    assert tagger.detect_artist_ids(title) == []


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("A day out with TWICE", ["twice"]),
        ("Meet tripleS", ["triples"]),
        ("Meet &TEAM", ["and-team"]),
        ("오늘의 TWICE", ["twice"]),
        ("TWICEが来日", ["twice"]),
    ],
)
def test_common_word_matches_in_its_stylized_casing(tagger, title, expected):
    assert tagger.detect_artist_ids(title) == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Twice announce a world tour", ["twice"]),
        ("SEVENTEEN TO RELEASE NEW ALBUM", ["seventeen"]),
        ("An evening with singer Rain", ["rain"]),
        ("Highlight confirms April comeback", ["highlight"]),
        ("하이라이트, 4월 컴백", ["highlight"]),
        ("무대 위의 아이들 민니", ["i-dle"]),
        ("Lineup adds ATEEZ, Winner and Rain", ["ateez", "winner", "rain"]),
    ],
)
def test_common_word_matches_with_supporting_context(tagger, title, expected):
    assert tagger.detect_artist_ids(title) == expected


@pytest.mark.parametrize(
    "title",
    [
        "Han Ji Min confirms new drama",
        "Lee Seo Jin joins variety show",
        "AOA's Jimin releases a single",
        "Jin Se Yeon joins idol drama",
        "Jennie Garth opens up about her divorce",
        "Lisa Kudrow announces a comeback",
        "Suga says he will not run in the election",
        "Zico joins football hall of fame",
        "IU basketball signs a guard",
        "Red Velvet returns as the cake of the year",
        "오세훈, 서울 콘서트 안전 점검",
        "케플러 망원경이 찾은 행성",
    ],
)
def test_namesake_is_ignored(tagger, title):
    assert tagger.detect_artist_ids(title) == []


def test_namesake_in_another_group_tags_only_that_group(tagger):
    assert tagger.detect_artist_ids("SF9's Taeyang joins a musical") == ["sf9"]


def test_name_of_members_in_several_groups_is_ignored(tagger):
    assert tagger.detect_artist_ids("Yujin announces solo debut") == []


@pytest.mark.parametrize("title", ["NCT's Johnny visits Chicago", "NCT 쟈니, 시카고 방문"])
def test_parent_group_confirms_the_member_of_its_unit(tagger, title):
    assert tagger.detect_artist_ids(title) == ["nct-127"]


def test_sub_unit_tags_its_group(tagger):
    assert tagger.detect_artist_ids("MISAMO visit Osaka") == ["twice"]


def test_member_tags_the_group(tagger):
    assert tagger.detect_artist_ids("Tzuyu visits Taipei") == ["twice"]


def test_member_of_two_groups_tags_both(tagger):
    assert tagger.detect_artist_ids("Haechan visits Jeju") == ["nct-dream", "nct-127"]


def test_soloist_in_a_group_tags_both(tagger):
    assert tagger.detect_artist_ids("Jung Kook visits Busan") == ["jungkook", "bts"]


def test_group_confirms_its_soloist_with_a_short_name(tagger):
    assert tagger.detect_artist_ids("V of BTS visits Paris") == ["v", "bts"]


def test_group_does_not_confirm_a_lower_case_word(tagger):
    assert tagger.detect_artist_ids("The key to SHINee's success") == ["shinee"]


def test_fixed_artist_comes_first(tagger):
    assert tagger.detect_artist_ids("With aespa", fixed_artist_id="itzy") == ["itzy", "aespa"]


def test_fixed_artist_confirms_its_soloist(tagger):
    assert tagger.detect_artist_ids("V 'Slow Dancing'", fixed_artist_id="bts") == ["bts", "v"]


def test_name_in_the_summary_matches(tagger):
    assert tagger.detect_artist_ids("Lineup is out", summary="NMIXX will open.") == ["nmixx"]


def test_lower_case_categories_match(tagger):
    artist_ids = tagger.detect_artist_ids("IMG_0412", categories=["kpop", "twice", "rain"])

    assert artist_ids == ["twice"]


def test_latin_and_hangul_names_confirm_each_other(tagger):
    assert tagger.detect_artist_ids("Last night #Lisa #리사") == ["lisa", "blackpink"]


def test_music_video_abbreviation_is_not_a_name(tagger):
    assert tagger.detect_artist_ids("BTS “Dynamite” M/V") == ["bts"]


def test_hashtags_match(tagger):
    assert tagger.detect_artist_ids("Last night! #straykids #BTS_V") == ["stray-kids", "bts", "v"]


@settings(deadline=None)
@given(artist=st.sampled_from(ARTISTS), summary=st.text())
def test_name_beside_its_korean_name_matches_whatever_the_summary(tagger, artist, summary):
    title = f"{artist.name} ({artist.korean_name})"

    assert artist.id in tagger.detect_artist_ids(title, summary)


@settings(deadline=None)
@given(st.lists(st.text(max_size=3) | st.sampled_from([artist.name for artist in ARTISTS])))
def test_any_title_gives_distinct_catalog_ids(tagger, fragments):
    artist_ids = tagger.detect_artist_ids("".join(fragments))

    assert sorted(artist_ids) == sorted(set(artist_ids) & {artist.id for artist in ARTISTS})
