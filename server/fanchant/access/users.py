from sqlalchemy import and_
from sqlmodel import col, select

from fanchant.models.users import User

IS_USER_VISIBLE = and_(col(User.deleted_at).is_(None), col(User.handle).is_not(None))

# The only invisible accounts that still have follows and comments. A count excludes these few,
# because IS_USER_VISIBLE would read the account of every counted row.
UNPURGED_USER_IDS = (
    select(User.id)
    .where(col(User.deleted_at).is_not(None), col(User.purged_at).is_(None))
    .correlate(None)
)
