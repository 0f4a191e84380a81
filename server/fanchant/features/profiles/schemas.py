from datetime import datetime

from fanchant.features.user_summaries.schemas import UserSummary


class FanSummary(UserSummary):
    """A row of a list of accounts. Lists omit deleted accounts, so it has a handle."""

    handle: str
    bio: str
    is_following: bool


class ProfileOutput(FanSummary):
    banner_url: str | None
    followed_artist_ids: list[str]
    post_count: int
    follower_count: int
    following_count: int
    is_liked_grid_public: bool
    follows_viewer: bool
    is_blocked: bool
    created_at: datetime
