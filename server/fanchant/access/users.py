from sqlalchemy import and_
from sqlmodel import col

from fanchant.models.users import User

IS_USER_VISIBLE = and_(col(User.deleted_at).is_(None), col(User.handle).is_not(None))
