"""Posts whose media is the sample artwork itself, which saves converting it at every new start."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from PIL import Image

from dev.sample_data.media import SAMPLE_MEDIA_DIRECTORY, get_sample_media_url
from dev.test_logins import get_sample_user_id
from fanchant.features.posts.creation import create_post
from fanchant.features.posts.schemas import CreatePostInput
from fanchant.features.uploads.videos import measure_duration_seconds
from fanchant.models.media import Media, MediaFileKind, MediaPurpose, MediaStatus
from fanchant.runtime import Runtime

CONTENT_TYPES = {".jpg": "image/jpeg", ".gif": "image/gif", ".mp4": "video/mp4"}


@dataclass(frozen=True)
class SamplePost:
    handle: str
    age: timedelta
    caption: str
    artist_ids: list[str]
    file_names: list[str]


SAMPLE_POSTS = (
    SamplePost(
        "purple_hour",
        timedelta(minutes=24),
        "Third floor, last row, and still the best view of my life #보라해 #ConcertDiary",
        ["bts"],
        ["solo_2.jpg", "crowd_2.jpg", "city_2.jpg"],
    ),
    SamplePost(
        "carat_cam",
        timedelta(minutes=52),
        "Watch the formation change on the last chorus. Nobody even looks down. #Fancam",
        ["seventeen"],
        ["stage_3.mp4"],
    ),
    SamplePost(
        "candy_bong",
        timedelta(hours=2),
        "Fifty thousand lightsticks turned pink at once and I forgot the fanchant #ONCE #Encore",
        ["twice"],
        ["crowd_1.jpg", "stage_1.jpg"],
    ),
    SamplePost(
        "my_winter",
        timedelta(hours=3),
        "새벽 6시에 일어난 보람이 있다. This teaser is my lock screen now. #aespa #Comeback",
        ["aespa"],
        ["solo_3.jpg"],
    ),
    SamplePost(
        "seoul_nights",
        timedelta(hours=5),
        "The shelf is finally complete. Which B-side gets the first spin? #Vinyl #Collection",
        ["iu", "bts", "seventeen"],
        [f"vinyl_{number}.jpg" for number in range(1, 7)],
    ),
    SamplePost(
        "nova_jay",
        timedelta(hours=7),
        "Me, telling myself that I’ll only learn the chorus #DanceCover",
        ["stray-kids"],
        ["stage_4.gif"],
    ),
    SamplePost(
        "barricade_diary",
        timedelta(hours=11),
        "Fourteen hours in line, three hours at the barricade, no voice left.\n\n"
        "To the STAY who shared her hand warmers: I owe you a photocard. #ConcertDiary #스키즈",
        ["stray-kids"],
        ["stage_4.jpg", "solo_4.jpg", "crowd_4.jpg", "city_4.jpg"],
    ),
    SamplePost(
        "purple_hour",
        timedelta(hours=20),
        "Pulled my bias on the first try. All of this year’s luck is spent. #Unboxing",
        ["twice"],
        ["vinyl_1.jpg"],
    ),
    SamplePost(
        "seoul_nights",
        timedelta(days=1, hours=3),
        "Walked home along the river with the whole setlist in my ears #IU #밤편지",
        ["iu"],
        ["city_5.jpg", "crowd_5.jpg"],
    ),
    SamplePost(
        "nova_jay",
        timedelta(days=1, hours=9),
        "Our crew’s first stage! Eight weeks of practice for one song. #DanceCover",
        ["twice", "aespa"],
        ["stage_1.mp4"],
    ),
    SamplePost(
        "purple_hour",
        timedelta(days=2),
        "Festival weekend in five pictures #Seoul #Live",
        ["aespa", "ive", "ateez"],
        ["city_3.jpg", "stage_6.jpg", "crowd_3.jpg", "solo_6.jpg", "stage_5.jpg"],
    ),
    SamplePost(
        "candy_bong",
        timedelta(days=3),
        "Even the sky dressed for the tour #BLINK",
        ["blackpink"],
        ["city_1.jpg", "solo_1.jpg", "crowd_6.jpg"],
    ),
    SamplePost(
        "purple_hour",
        timedelta(days=4),
        "She sang for four hours and then asked if we were tired #IU #Live",
        ["iu"],
        ["solo_5.jpg"],
    ),
    SamplePost(
        "my_winter",
        timedelta(days=5),
        "First concert with my little sister. She is a DIVE for life now. #ConcertDiary",
        ["ive"],
        ["stage_6.jpg", "city_6.jpg"],
    ),
    SamplePost("purple_hour", timedelta(days=6), "Pink ocean #ONCE", ["twice"], ["crowd_1.jpg"]),
    SamplePost("purple_hour", timedelta(days=8), "The opening pose", ["aespa"], ["stage_3.jpg"]),
    SamplePost("purple_hour", timedelta(days=11), "Fire, live", ["bts"], ["solo_4.jpg"]),
    SamplePost("purple_hour", timedelta(days=15), "Mail day #Vinyl", ["iu"], ["vinyl_2.jpg"]),
    SamplePost("purple_hour", timedelta(days=19), "One last bow", ["twice"], ["stage_6.jpg"]),
)


def build_media(file_name: str, sample: SamplePost, public_url: str, now: datetime) -> Media:
    path = SAMPLE_MEDIA_DIRECTORY / file_name
    still_path = path.with_suffix(".jpg")
    is_video = path.suffix == ".mp4"
    with Image.open(still_path if is_video else path) as image:
        width, height = image.size
    return Media(
        owner_id=get_sample_user_id(sample.handle),
        purpose=MediaPurpose.POST,
        kind=MediaFileKind.VIDEO if is_video else MediaFileKind.IMAGE,
        status=MediaStatus.CONFIRMED,
        content_type=CONTENT_TYPES[path.suffix],
        byte_count=path.stat().st_size,
        width=width,
        height=height,
        duration_seconds=measure_duration_seconds(path) if is_video else None,
        is_animated=path.suffix == ".gif",
        file_url=get_sample_media_url(public_url, file_name),
        thumb_url=get_sample_media_url(public_url, still_path.name),
        created_at=now - sample.age,
    )


async def load_samples(runtime: Runtime, now: datetime) -> None:
    public_url = runtime.settings.public_url
    async with runtime.begin_transaction() as session:
        for index, sample in enumerate(SAMPLE_POSTS):
            post_media = [build_media(name, sample, public_url, now) for name in sample.file_names]
            session.add_all(post_media)
            draft = CreatePostInput(
                client_post_id=f"sample-{index}",
                caption=sample.caption,
                artist_ids=sample.artist_ids,
                media_keys=[media.key for media in post_media],
            )
            author_id = get_sample_user_id(sample.handle)
            await create_post(session, draft, author_id=author_id, now=now - sample.age)
