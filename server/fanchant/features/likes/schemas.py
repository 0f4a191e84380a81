from fanchant.api.schemas import ApiOutput


class LikeState(ApiOutput):
    is_liked: bool
    like_count: int
