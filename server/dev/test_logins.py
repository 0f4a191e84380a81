"""The sample accounts. The ID token dev:<subject> signs in as one; any other subject is new."""

from dataclasses import dataclass
from uuid import NAMESPACE_URL, UUID, uuid5

from fanchant.models.users import UserRole

DEV_ISSUER = "dev"


@dataclass(frozen=True)
class SampleAccount:
    subject: str
    handle: str
    bio: str
    avatar_file_name: str
    artist_ids: tuple[str, ...]
    role: UserRole = UserRole.FAN


def get_sample_user_id(handle: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"fanchant:sample-user:{handle}")


SAMPLE_ACCOUNTS = (
    SampleAccount(
        subject="fan1",
        handle="purple_hour",
        bio="Multi-stan since 2016. Concert photos and too many photocards.",
        avatar_file_name="solo_1.jpg",
        artist_ids=("bts", "twice", "iu", "aespa"),
    ),
    SampleAccount(
        subject="fan2",
        handle="nova_jay",
        bio="Learning every chorus, one mirror at a time.",
        avatar_file_name="crowd_5.jpg",
        artist_ids=("stray-kids", "aespa", "twice", "seventeen"),
    ),
    SampleAccount(
        subject="editor",
        handle="fanchant_desk",
        bio="Stories, giveaways and the calendar.",
        avatar_file_name="vinyl_4.jpg",
        artist_ids=("bts", "twice", "blackpink", "entertainment"),
        role=UserRole.EDITOR,
    ),
    SampleAccount(
        subject="fan3",
        handle="my_winter",
        bio="Awake for every teaser. 새벽 6시의 팬.",
        avatar_file_name="solo_3.jpg",
        artist_ids=("aespa", "ive", "bts"),
    ),
    SampleAccount(
        subject="fan4",
        handle="candy_bong",
        bio="Lightstick collector. Will travel for an encore.",
        avatar_file_name="solo_5.jpg",
        artist_ids=("twice", "blackpink", "iu"),
    ),
    SampleAccount(
        subject="fan5",
        handle="seoul_nights",
        bio="Skylines, vinyl and B-sides.",
        avatar_file_name="city_2.jpg",
        artist_ids=("iu", "bts", "seventeen"),
    ),
    SampleAccount(
        subject="fan6",
        handle="barricade_diary",
        bio="Front row or nothing.",
        avatar_file_name="solo_4.jpg",
        artist_ids=("stray-kids", "ateez", "twice"),
    ),
    SampleAccount(
        subject="fan7",
        handle="carat_cam",
        bio="Fancams, formations and frame-by-frame theories.",
        avatar_file_name="solo_6.jpg",
        artist_ids=("seventeen", "stray-kids", "ive"),
    ),
)
