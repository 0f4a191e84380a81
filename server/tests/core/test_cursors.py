import base64
from contextlib import suppress
from datetime import UTC, datetime
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from fanchant.api.pagination import CursorCodec
from fanchant.errors import InvalidInputError

CODEC = CursorCodec(tuple[datetime, float, int, str, UUID])

sort_keys = st.tuples(
    st.datetimes(timezones=st.just(UTC)),
    st.floats(allow_nan=False, allow_infinity=False),
    st.integers(),
    st.text(),
    st.uuids(),
)


@given(sort_keys)
def test_cursor_decodes_to_its_sort_key(sort_key):
    assert CODEC.decode(CODEC.encode(sort_key)) == sort_key


@given(st.text() | st.binary().map(lambda content: base64.urlsafe_b64encode(content).decode()))
def test_decoding_any_text_raises_only_invalid_input(cursor):
    with suppress(InvalidInputError):
        CODEC.decode(cursor)
