"""The text of the sample conversations, oldest message first."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SampleMessage:
    age_minutes: int
    handle: str
    text: str
    # Quotes the previous message.
    is_reply: bool = False
    image_file_name: str | None = None
    # Shares the latest video of this artist.
    video_artist_id: str | None = None


GROUP_NAME = "Comeback night crew"

# The first sender is the admin.
GROUP = [
    SampleMessage(1510, "purple_hour", "Made us a room for comeback week 💜"),
    SampleMessage(1506, "candy_bong", "Finally! Three alarms set"),
    SampleMessage(1505, "candy_bong", "And a fourth for the alarms"),
    SampleMessage(1490, "seoul_nights", "I’ll translate the liner notes as they drop"),
    SampleMessage(14, "my_winter", "Teaser is out!! Who’s awake?"),
    SampleMessage(13, "purple_hour", "Me, on my eleventh replay"),
    SampleMessage(12, "nova_jay", "This formation 😭", image_file_name="stage_3.jpg"),
    SampleMessage(12, "purple_hour", "Learning it this weekend", is_reply=True),
    SampleMessage(9, "candy_bong", "Listening party on Monday?"),
]

# The first handle of each pair starts the DM. purple_hour does not follow carat_cam.
DMS = {
    ("nova_jay", "purple_hour"): [
        SampleMessage(190, "nova_jay", "Did you get through the presale queue?"),
        SampleMessage(185, "purple_hour", "41,000 people ahead of me and somehow yes"),
        SampleMessage(184, "purple_hour", "Two seats, third floor. One is yours"),
        SampleMessage(42, "nova_jay", "I owe you tteokbokki for life", is_reply=True),
        SampleMessage(41, "nova_jay", "Homework before we go", video_artist_id="twice"),
    ],
    ("candy_bong", "purple_hour"): [
        SampleMessage(420, "candy_bong", "The ocean from my seat", image_file_name="crowd_1.jpg"),
        SampleMessage(400, "purple_hour", "That’s my new lock screen"),
    ],
    ("purple_hour", "seoul_nights"): [
        SampleMessage(3000, "purple_hour", "Which record shop was that in Hongdae?"),
        SampleMessage(2950, "seoul_nights", "Second floor, by exit 9. 꼭 가보세요!"),
        SampleMessage(2940, "purple_hour", "Adding it to the trip list"),
    ],
    ("my_winter", "nova_jay"): [
        SampleMessage(95, "my_winter", "Can you slow down the chorus tutorial for me?"),
    ],
    ("carat_cam", "purple_hour"): [
        SampleMessage(130, "carat_cam", "Hi! Are you still trading that holo photocard?"),
    ],
}

OPEN_CHATS = {
    "twice": [
        SampleMessage(75, "fanchant_desk", "Welcome, ONCE. Keep it kind and spoiler-free."),
        SampleMessage(31, "candy_bong", "One song for the encore. Go."),
        SampleMessage(29, "nova_jay", "Feel Special, and I will cry"),
        SampleMessage(26, "barricade_diary", "Same. Every single time", is_reply=True),
        SampleMessage(18, "purple_hour", "FANCY, for the fanchant alone"),
        SampleMessage(6, "candy_bong", "원스 모여라 🍭"),
    ],
    "bts": [
        SampleMessage(55, "seoul_nights", "Snow in Seoul, so it’s Spring Day on repeat"),
        SampleMessage(48, "my_winter", "It’s always Spring Day on repeat", is_reply=True),
        SampleMessage(11, "purple_hour", "보라해 from the night shift 💜"),
    ],
    "aespa": [
        SampleMessage(64, "my_winter", "Supernova or Whiplash for a first listen?"),
        SampleMessage(60, "nova_jay", "Supernova. Then all of Armageddon, in order"),
    ],
    "stray-kids": [
        SampleMessage(38, "barricade_diary", "My voice is still gone from God’s Menu"),
        SampleMessage(35, "carat_cam", "I can hear you in my fancam", is_reply=True),
    ],
    "blackpink": [SampleMessage(82, "candy_bong", "Spare lightstick batteries. Trust me.")],
    "seventeen": [SampleMessage(22, "carat_cam", "How many rounds of Aju Nice is too many?")],
    "iu": [SampleMessage(140, "seoul_nights", "밤편지 on vinyl is the whole evening sorted")],
}
