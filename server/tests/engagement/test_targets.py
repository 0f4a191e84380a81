from fanchant.features.targets.service import get_target_previews
from fanchant.models.content import ContentStatus
from tests.factories import update_row


async def test_previews_cover_items_and_posts(session, fan, item, post):
    previews = await get_target_previews(session, [item.id, post.id], viewer_id=fan.id)

    assert (previews[item.id].title, previews[post.id].title) == (item.title, post.caption)


async def test_previews_omit_hidden_items(session, fan, item):
    await update_row(session, item, status=ContentStatus.HIDDEN)

    assert await get_target_previews(session, [item.id], viewer_id=fan.id) == {}


async def test_previews_omit_posts_for_guests(session, post):
    assert await get_target_previews(session, [post.id], viewer_id=None) == {}


async def test_preview_truncates_a_long_caption(session, fan, post):
    await update_row(session, post, caption="a" * 2_000)

    previews = await get_target_previews(session, [post.id], viewer_id=fan.id)

    assert previews[post.id].title == "a" * 139 + "…"
