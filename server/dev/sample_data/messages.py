from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_data.conversations import DMS, GROUP, GROUP_NAME, OPEN_CHATS, SampleMessage
from dev.sample_data.media import SAMPLE_MEDIA_DIRECTORY
from dev.test_logins import get_sample_user_id
from fanchant.adapters.storage import MediaStorage
from fanchant.features.conversations.direct import open_dm
from fanchant.features.conversations.groups import create_group
from fanchant.features.messages.activity import mark_messages_read
from fanchant.features.messages.schemas import SendMessageInput
from fanchant.features.messages.sending import authorize_send, create_message
from fanchant.features.open_chats.service import get_open_chat
from fanchant.features.targets.schemas import TargetInput
from fanchant.features.uploads.confirmation import store_renditions
from fanchant.features.uploads.images import convert_image
from fanchant.models.content import ContentItem, MediaKind
from fanchant.models.likes import TargetType
from fanchant.models.media import Media, MediaFileKind, MediaPurpose
from fanchant.runtime import Runtime


@dataclass
class ConversationLoader:
    session: AsyncSession
    storage: MediaStorage
    now: datetime

    async def upload_image(self, file_name: str, owner_id: UUID) -> str:
        path = SAMPLE_MEDIA_DIRECTORY / file_name
        media = Media(
            owner_id=owner_id,
            purpose=MediaPurpose.MESSAGE,
            kind=MediaFileKind.IMAGE,
            content_type="image/jpeg",
            byte_count=path.stat().st_size,
            created_at=self.now,
        )
        with TemporaryDirectory() as output_directory:
            await store_renditions(self.storage, media, convert_image(path, Path(output_directory)))
        self.session.add(media)
        return media.key

    async def find_video(self, artist_id: str) -> TargetInput:
        result = await self.session.exec(
            select(ContentItem.id)
            .where(ContentItem.artist_ids == [artist_id], ContentItem.media_kind == MediaKind.VIDEO)
            .order_by(col(ContentItem.published_at).desc())
            .limit(1)
        )
        return TargetInput(target_type=TargetType.CONTENT, target_id=result.one())

    async def send_messages(self, conversation_id: UUID, samples: list[SampleMessage]) -> None:
        """Send samples without the rate limit. Each sender has read up to their own message."""
        previous_id = None
        for sample in samples:
            sender_id = get_sample_user_id(sample.handle)
            body = SendMessageInput(
                conversation_id=conversation_id,
                client_message_id=uuid4().hex,
                text=sample.text,
                reply_to_message_id=previous_id if sample.is_reply else None,
            )
            if sample.image_file_name:
                body.image_key = await self.upload_image(sample.image_file_name, sender_id)
            if sample.video_artist_id:
                body.shared_target = await self.find_video(sample.video_artist_id)
            context = await authorize_send(self.session, body, sender_id=sender_id)
            sent_at = self.now - timedelta(minutes=sample.age_minutes)
            message = await create_message(self.session, self.storage, context, now=sent_at)
            await mark_messages_read(
                self.session, conversation_id, message.sequence_number, user_id=sender_id
            )
            previous_id = message.id


async def load_samples(runtime: Runtime, now: datetime) -> None:
    created_at = now - timedelta(days=7)
    async with runtime.begin_transaction() as session:
        loader = ConversationLoader(session, runtime.adapters.storage, now)
        group_id = await create_group(
            session,
            {get_sample_user_id(sample.handle) for sample in GROUP},
            name=GROUP_NAME,
            admin_id=get_sample_user_id(GROUP[0].handle),
            now=created_at,
        )
        await loader.send_messages(group_id, GROUP)
        for handles, samples in DMS.items():
            user_id, peer_id = map(get_sample_user_id, handles)
            dm_id = await open_dm(session, user_id=user_id, peer_id=peer_id, now=created_at)
            await loader.send_messages(dm_id, samples)
        for artist_id, samples in OPEN_CHATS.items():
            await loader.send_messages((await get_open_chat(session, artist_id)).id, samples)
