"""Base classes and field types of request and response bodies."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, AliasGenerator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from fanchant.text.graphemes import count_graphemes

# The longest emoji sequence takes 35 bytes in UTF-8.
MAXIMUM_BYTES_PER_GRAPHEME = 40


class ApiOutput(BaseModel):
    model_config = ConfigDict(
        # With validation aliases, each camelCase lookup on a row would raise and be caught.
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ApiInput(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True
    )


def limit_text(maximum_length: int, *, allow_empty: bool = False) -> AfterValidator:
    """Validate text that a user typed, counted in grapheme clusters, and convert it to NFC."""

    def validate_text(text: str) -> str:
        if not text and not allow_empty:
            raise ValueError("text is empty")
        if "\x00" in text:
            raise ValueError("text contains U+0000")
        exceeds_byte_cap = len(text.encode()) > maximum_length * MAXIMUM_BYTES_PER_GRAPHEME
        if exceeds_byte_cap or count_graphemes(text) > maximum_length:
            raise ValueError(f"text is longer than maximum_length={maximum_length}")
        return unicodedata.normalize("NFC", text)

    return AfterValidator(validate_text)


# The id that a client generates for a write, so that a repeated request creates one row.
ClientId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.:-]{1,64}$")]
ArtistId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{1,64}$")]
