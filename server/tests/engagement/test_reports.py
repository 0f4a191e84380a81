import pytest
from sqlmodel import select, update

from fanchant.models.media import Media, MediaFileKind, MediaPurpose
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember, Message
from fanchant.models.reports import Report, ReportStatus
from tests.engagement.requests import create_comment
from tests.factories import count_rows, insert_row, update_row
from tests.fixtures.application import NOW
from tests.moderation.requests import send_report


async def get_only_report(session):
    return (await session.exec(select(Report))).one()


async def create_image(session, owner, **fields):
    image = Media(
        owner_id=owner.id,
        kind=MediaFileKind.IMAGE,
        content_type="image/jpeg",
        byte_count=1,
        created_at=NOW,
        **fields,
    )
    return await insert_row(session, image)


@pytest.fixture
async def message(session, fan, other_fan):
    """A direct message with an image, from fan to other_fan."""
    conversation = await insert_row(session, Conversation(kind=ConversationKind.DM))
    member = ConversationMember(
        conversation_id=conversation.id, user_id=other_fan.id, joined_at=NOW
    )
    await insert_row(session, member)
    image = await create_image(session, fan, purpose=MediaPurpose.MESSAGE)
    message = Message(
        conversation_id=conversation.id,
        sequence_number=1,
        sender_id=fan.id,
        client_message_id="first",
        text="Cheap tickets",
        image_key=image.key,
        sent_at=NOW,
    )
    return await insert_row(session, message)


async def test_post_snapshot_has_caption_and_media(session, fan, other_fan_client, post):
    image = await create_image(session, fan, purpose=MediaPurpose.POST, post_id=post.id)

    await send_report(other_fan_client, "post", post.id)

    report = await get_only_report(session)
    assert (report.snapshot_text, report.snapshot_media_keys) == (post.caption, [image.key])


async def test_comment_snapshot_outlives_the_comment(
    session, fan, fan_client, other_fan_client, item
):
    comment = await create_comment(fan_client, item, "Cheap tickets")
    await send_report(other_fan_client, "comment", comment["id"])

    await fan_client.delete(f"/comments/{comment['id']}")

    report = await get_only_report(session)
    assert (report.snapshot_text, report.target_author_id) == ("Cheap tickets", fan.id)


async def test_message_snapshot_has_text_and_image(session, other_fan_client, message):
    await send_report(other_fan_client, "message", message.id)

    report = await get_only_report(session)
    assert (report.snapshot_text, report.snapshot_media_keys) == (message.text, [message.image_key])


async def test_report_of_a_message_by_a_non_member_returns_404(third_fan_client, message):
    assert (await send_report(third_fan_client, "message", message.id)).status_code == 404


async def test_user_snapshot_has_handle_and_bio(session, fan, other_fan_client):
    await update_row(session, fan, bio="DM for tickets")

    await send_report(other_fan_client, "user", fan.id)

    assert (await get_only_report(session)).snapshot_text == "@fan\nDM for tickets"


async def test_content_snapshot_has_title_and_no_author(session, fan_client, item):
    await send_report(fan_client, "content", item.id)

    report = await get_only_report(session)
    assert (report.snapshot_text, report.target_author_id) == (item.title, None)


async def test_repeated_report_returns_the_open_one(fan_client, item):
    first = await send_report(fan_client, "content", item.id)

    second = await send_report(fan_client, "content", item.id)

    assert second.json()["id"] == first.json()["id"]


async def test_target_can_be_reported_again_after_dismissal(session, fan_client, item):
    await send_report(fan_client, "content", item.id)
    await session.exec(update(Report).values(status=ReportStatus.DISMISSED))

    await send_report(fan_client, "content", item.id)

    assert await count_rows(session, Report) == 2


async def test_report_of_own_post_is_rejected(fan_client, post):
    assert (await send_report(fan_client, "post", post.id)).json()["code"] == "self_report"
