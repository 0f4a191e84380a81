"""A story is news about the same artists, within 48 hours, with near-identical headlines.

It has at most one item per source, because an outlet's similar headlines are a series.
"""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import any_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.content.service import IS_IN_ITEM_IDS
from fanchant.features.stories.headlines import have_conflicting_details
from fanchant.features.stories.membership import StoryItemRow, list_stories, save_story
from fanchant.features.stories.similarity import SIMILAR_PAIRS_STATEMENT, STORY_WINDOW
from fanchant.models.artists import ArtistMember
from fanchant.models.content import ContentItem
from fanchant.statements import run_statement

MEMBER_NAMES_STATEMENT = (
    select(ContentItem.id, ArtistMember.name, ArtistMember.korean_name)
    .join(ArtistMember, col(ArtistMember.artist_id) == any_(col(ContentItem.artist_ids)))
    .where(IS_IN_ITEM_IDS)
)


async def load_member_names(
    session: AsyncSession, item_ids: Collection[UUID]
) -> defaultdict[UUID, frozenset[str]]:
    """Map each of item_ids to the names of its artists' members."""
    names_by_item_id: defaultdict[UUID, frozenset[str]] = defaultdict(frozenset)
    rows = await run_statement(session, MEMBER_NAMES_STATEMENT, item_ids=list(item_ids))
    for item_id, name, korean_name in rows:
        names_by_item_id[item_id] |= {name, korean_name or name}
    return names_by_item_id


def can_share_story(
    first: StoryItemRow, second: StoryItemRow, member_names: frozenset[str]
) -> bool:
    return (
        first.source_name != second.source_name
        and abs(first.published_at - second.published_at) <= STORY_WINDOW
        and not have_conflicting_details(first.title, second.title, member_names)
    )


async def group_into_stories(session: AsyncSession, new_item_ids: Collection[UUID]) -> None:
    """Add each new item to the story of its most similar item, if it fits the whole story."""
    result = await run_statement(session, SIMILAR_PAIRS_STATEMENT, item_ids=list(new_item_ids))
    pairs = result.all()
    if not pairs:
        return
    ungrouped_ids = {item_id for item_id, _ in pairs}
    member_names = await load_member_names(session, ungrouped_ids)
    stories = await list_stories(session, {item_id for pair in pairs for item_id in pair})
    story_by_item_id = {item.id: story for story in stories for item in story}
    for item_id, candidate_id in pairs:
        [item] = story_by_item_id[item_id]
        story = story_by_item_id[candidate_id]
        if item_id in ungrouped_ids and all(
            can_share_story(item, other, member_names[item_id]) for other in story
        ):
            ungrouped_ids.remove(item_id)
            story.append(item)
            await save_story(session, story, story[0].story_id or uuid4())
