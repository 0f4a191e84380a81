import pytest

from fanchant.features.stories.headlines import have_conflicting_details

MEMBER_NAMES = frozenset(["Mina", "Momo", "미나", "모모"])


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("TWICE drop Teaser 1", "TWICE drop Teaser 2"),
        ("TWICE drop the first teaser", "TWICE drop the 2nd teaser"),
        ("2nd album: teaser 1", "2nd album: teaser 2"),
        ("트와이스, 1차 티저 공개", "트와이스, 2차 티저 공개"),
        ("TWICE’s “FANCY” passes 700 million views", "TWICE’s “TT” passes 700 million views"),
        ("TWICE reveal Mina’s concept photo", "TWICE reveal Momo’s concept photo"),
        ("트와이스 미나가 화보 공개", "트와이스 모모가 화보 공개"),
    ],
)
def test_different_details_conflict(first, second):
    assert have_conflicting_details(first, second, MEMBER_NAMES)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("TWICE add a 2nd night", "TWICE add a second night"),
        ("TWICE announce a 2027 tour", "TWICE announce a tour"),
        ("TWICE play to 50,000 fans", "TWICE play to 50000 fans"),
        ("TWICE’s ‘Fancy’ goes gold", 'TWICE\'s "FANCY" goes gold'),
        ("Mina and Momo of TWICE go live", "Momo of TWICE goes live"),
    ],
)
def test_equal_or_omitted_details_do_not_conflict(first, second):
    assert not have_conflicting_details(first, second, MEMBER_NAMES)
