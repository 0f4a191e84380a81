import pytest

from fanchant.features.blocked_terms.errors import BlockedTermError
from fanchant.features.blocked_terms.service import contains_term, reject_blocked_terms
from tests.requests import list_items


async def block_term(editor_client, term):
    return (await editor_client.post("/editor/blocked-terms", json={"term": term})).json()


@pytest.mark.parametrize("text", ["a SCAM!", "ｓｃａｍ", "sc\u200bam", "scam_bot", "scam이다"])
async def test_spelling_variants_are_rejected(editor_client, session, text):
    await block_term(editor_client, "Scam")

    with pytest.raises(BlockedTermError):
        await reject_blocked_terms(session, text)


@pytest.mark.parametrize("text", ["#FreeFollowers", "free_followers", "free - followers"])
async def test_phrase_is_rejected_however_its_words_are_joined(editor_client, session, text):
    await block_term(editor_client, "free followers")

    with pytest.raises(BlockedTermError):
        await reject_blocked_terms(session, text)


async def test_term_of_separators_is_invalid(editor_client):
    response = await editor_client.post("/editor/blocked-terms", json={"term": "-_-"})

    assert response.status_code == 422


def test_latin_term_does_not_match_inside_a_word():
    assert not contains_term("scampi for dinner", "scam")


def test_hangul_term_matches_before_a_particle():
    assert contains_term("이건 사기야", "사기")


async def test_deleted_term_leaves_the_list(editor_client):
    blocked_term = await block_term(editor_client, "scam")

    await editor_client.delete(f"/editor/blocked-terms/{blocked_term['id']}")

    assert await list_items(editor_client, "/editor/blocked-terms") == []


async def test_second_page_continues_the_alphabetical_list(editor_client):
    for index in range(21):
        await block_term(editor_client, f"term {index:02}")
    cursor = (await editor_client.get("/editor/blocked-terms")).json()["nextCursor"]

    response = await editor_client.get("/editor/blocked-terms", params={"cursor": cursor})

    assert [item["term"] for item in response.json()["items"]] == ["term 20"]


async def test_blocking_a_term_is_audited(editor_client, editor):
    await block_term(editor_client, "scam")

    [entry] = await list_items(editor_client, "/editor/audit-log")

    assert (entry["editor"]["id"], entry["action"], entry["targetLabel"]) == (
        str(editor.id),
        "create_blocked_term",
        "scam",
    )
