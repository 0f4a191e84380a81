"""The events that keep a user's badge and list current. Clients send none."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.notifications.queries import NOTIFICATION_STATEMENT, build_notification
from fanchant.features.notifications.schemas import NotificationsChanged
from fanchant.realtime.events import get_user_room, queue_socket_event

HANDLERS = ()
PAYLOAD_MODELS = (NotificationsChanged,)


async def queue_new_notification_event(
    session: AsyncSession, notification_id: UUID, *, recipient_id: UUID
) -> None:
    params = {"notification_id": notification_id, "viewer_id": recipient_id}
    rows = await session.exec(NOTIFICATION_STATEMENT, params=params)
    # There is no row when the recipient may not see the target.
    if row := rows.first():
        room = get_user_room(recipient_id)
        queue_socket_event(session, "notification:new", build_notification(row), rooms=[room])


def queue_notifications_changed_event(session: AsyncSession, user_id: UUID) -> None:
    payload = NotificationsChanged(user_id=user_id)
    queue_socket_event(session, "notification:changed", payload, rooms=[get_user_room(user_id)])
