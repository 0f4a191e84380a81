from pydantic import ConfigDict

from fanchant.api.schemas import ApiOutput


class InputLimits(ApiOutput):
    """Limits that the server enforces. The app's forms read them from the OpenAPI defaults.

    Lengths count grapheme clusters.
    """

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    handle_minimum_length: int = 3
    handle_length: int = 20
    bio_length: int = 160
    comment_length: int = 1_000
    caption_length: int = 2_000
    message_length: int = 2_000
    feedback_length: int = 2_000
    name_length: int = 60
    title_length: int = 200
    note_length: int = 500
    rules_length: int = 4_000
    article_length: int = 20_000
    search_query_length: int = 100
    artist_alias_count: int = 30
    artist_member_count: int = 50
    album_track_count: int = 200
    item_artist_count: int = 20
    post_image_count: int = 10
    post_artist_count: int = 5
    post_hashtag_count: int = 30
    video_seconds: int = 60
    video_bytes: int = 100 * 1024 * 1024
    image_bytes: int = 30 * 1024 * 1024
    group_member_count: int = 100
    followed_artist_count: int = 500
    minimum_year: int = 1990
    maximum_year: int = 2100


LIMITS = InputLimits()
