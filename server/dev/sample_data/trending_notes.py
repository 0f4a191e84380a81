from datetime import datetime

from fanchant.features.trending.notes import set_editor_note
from fanchant.features.trending.service import list_trending_items
from fanchant.models.content import MediaKind
from fanchant.runtime import Runtime

NOTED_RANKS = (1, 4, 6, 9, 12)

NOTES_BY_MEDIA_KIND = {
    MediaKind.VIDEO: (
        "Stay for the last chorus. We have replayed it more often than we’d like to admit.",
        "Watch it once for the center, then again for everyone at the edges.",
        "Headphones on, full screen, no multitasking.",
    ),
    MediaKind.NEWS: (
        "The story in every group chat today. We’ll update this note as details arrive.",
        "Worth reading past the headline, and worth a reminder in your calendar.",
    ),
    MediaKind.PHOTO: (
        "Zoom in on the background. The theories have already started.",
        "Half of our desk has a new lock screen.",
    ),
    MediaKind.GIF: ("Two seconds long, and somehow we lost ten minutes to it.",),
    MediaKind.MUSIC: ("A grower. By the third listen it will be your whole personality.",),
}


async def load_samples(runtime: Runtime, now: datetime) -> None:
    unused_notes = {kind: iter(notes) for kind, notes in NOTES_BY_MEDIA_KIND.items()}
    async with runtime.begin_transaction() as session:
        trending = await list_trending_items(session, viewer_id=None, now=now)
        for rank, item in enumerate(trending.items, start=1):
            if rank in NOTED_RANKS:
                await set_editor_note(session, item.id, next(unused_notes[item.media_kind], None))
