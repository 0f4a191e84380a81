from sqlalchemy import func
from sqlmodel import col, select

from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.models.artists import Artist
from fanchant.models.relationships import ArtistFollow
from fanchant.models.users import User

# A column of a statement that selects from users. The earliest follow comes first.
FOLLOWED_ARTIST_IDS = func.array(
    select(ArtistFollow.artist_id)
    .join(Artist)
    .where(col(ArtistFollow.user_id) == User.id, IS_ARTIST_LISTED)
    .order_by(col(ArtistFollow.created_at), col(Artist.catalog_index), col(Artist.id))
    .scalar_subquery()
).label("followed_artist_ids")
