"""Puts valid values into generated requests, so that they reach the handlers' success paths."""

from collections.abc import Mapping
from random import Random

from tests.fuzzing.stored_ids import STORED_IDS_BY_NAME, STORED_IDS_BY_OPERATION

FUTURE_TIMES = ["2027-06-01T00:00:00Z", "2099-12-31T23:59:59+09:00"]
# Fields whose rules the OpenAPI file does not express. {number} is unique to each value.
VALID_VALUES_BY_NAME = {
    "contentType": ["image/jpeg", "image/heic"],
    "cursor": [""],
    "date": ["1990-01-01", "2028-02-29"],
    "endsAt": FUTURE_TIMES,
    "from": ["2027-12-01"],
    "idToken": ["dev:fan2", "dev:newcomer{number}"],
    "pinnedUntil": FUTURE_TIMES,
    "publishedAt": FUTURE_TIMES,
    "releaseDate": ["2027", "2028-02-29"],
    "since": ["2027-01-07T12:00:00Z"],
    "thumbUrl": ["https://news.example/thumb.jpg"],
    "time": ["00:00", "23:59:59"],
    "timeZone": ["Asia/Seoul"],
    "to": ["2028-03-01"],
    "url": ["https://news-{number}.example/feed.xml"],
}
# Replaces an empty string. Other generated text is kept.
NONEMPTY_TEXT = "Encore {number} 앙코르 💜"


class ValueReplacer:
    def __init__(self, session):
        self.session = session
        self.random = Random(0)
        self.replacement_count = 0
        # The other values stay as generated.
        self.probability = 1

    async def replace_fields(self, fields, operation, viewer_id):
        """Return a copy of the path parameters, query or body of a request."""
        if not isinstance(fields, Mapping):
            return fields
        name_by_field = {
            "id": operation.path.partition("/{id}")[0].rpartition("/")[2],
            "targetId": str(fields.get("targetType", "targetId")),
        }
        operation_id = operation.definition.raw["operationId"]
        replaced_fields = {}
        for field, value in fields.items():
            stored_ids = STORED_IDS_BY_OPERATION.get(
                (operation_id, field), STORED_IDS_BY_NAME.get(name_by_field.get(field, field))
            )
            if stored_ids:
                candidates = await stored_ids.load_ids(self.session, viewer_id)
            else:
                candidates = VALID_VALUES_BY_NAME.get(field)
            replaced_fields[field] = self.replace_value(value, candidates)
        return replaced_fields

    def replace_value(self, value, candidates=None):
        if isinstance(value, Mapping):
            return {field: self.replace_value(entry) for field, entry in value.items()}
        if isinstance(value, list):
            return [self.replace_value(entry, candidates) for entry in value]
        if value == "" and not candidates:
            candidates = [NONEMPTY_TEXT]
        if candidates and isinstance(value, str) and self.random.random() < self.probability:
            self.replacement_count += 1
            return self.random.choice(candidates).format(number=self.replacement_count)
        return value
