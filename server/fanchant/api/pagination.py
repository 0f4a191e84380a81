"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

import base64
from collections.abc import Callable, Mapping, Sequence
from typing import Annotated, Any, Generic, TypeVar

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import Label, SQLColumnExpression, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.schemas import ApiOutput
from fanchant.database import ColumnSelect
from fanchant.errors import InvalidInputError

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT", bound=tuple[Any, ...])

Cursor = Annotated[str, StringConstraints(max_length=1_000)]


class Page(ApiOutput, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class CursorCodec(Generic[KeyT]):
    def __init__(self, key_type: type[KeyT]) -> None:
        self.adapter = TypeAdapter(key_type)

    def encode(self, key: KeyT) -> str:
        return base64.urlsafe_b64encode(self.adapter.dump_json(key)).decode()

    def decode(self, cursor: str) -> KeyT:
        try:
            return self.adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError(f"cursor={cursor!r} is malformed") from error


class SortOrder:
    """The columns that order a list. Together they must be unique."""

    def __init__(
        self,
        columns: Sequence[SQLColumnExpression[Any]],
        key_type: type[tuple[Any, ...]],
        *,
        is_ascending: bool = False,
    ) -> None:
        self.columns = columns
        self.codec = CursorCodec(key_type)
        self.is_ascending = is_ascending

    def apply(self, statement: ColumnSelect, cursor: str | None) -> ColumnSelect:
        """Order statement, start it after cursor, and append the sort key to its columns."""
        if cursor:
            key, last_key = tuple_(*self.columns), self.codec.decode(cursor)
            statement = statement.where(key > last_key if self.is_ascending else key < last_key)
        ordering = [column.asc() if self.is_ascending else column.desc() for column in self.columns]
        key_columns: list[Label[Any]] = [column.label(None) for column in self.columns]
        # add_columns returns the class of statement, but is annotated with its base class.
        return statement.add_columns(*key_columns).order_by(*ordering)  # type: ignore[return-value]

    def build_cursor(self, row: tuple[Any, ...]) -> str:
        return self.codec.encode(row[-len(self.columns) :])


def build_page(
    rows: Sequence[Any],
    *,
    build_item: Callable[[Any], ItemT],
    build_cursor: Callable[[Any], str],
    page_size: int = PAGE_SIZE,
) -> Page[ItemT]:
    """Build a page from at most page_size + 1 rows; the extra row shows that more follow."""
    return Page(
        items=[build_item(row) for row in rows[:page_size]],
        next_cursor=build_cursor(rows[page_size - 1]) if len(rows) > page_size else None,
    )


async def fetch_page(
    session: AsyncSession,
    statement: ColumnSelect,
    *,
    order: SortOrder,
    cursor: str | None,
    build_item: Callable[[Any], ItemT],
    params: Mapping[str, Any] | None = None,
    page_size: int = PAGE_SIZE,
) -> Page[ItemT]:
    result = await session.exec(order.apply(statement, cursor).limit(page_size + 1), params=params)
    return build_page(
        result.all(), build_item=build_item, build_cursor=order.build_cursor, page_size=page_size
    )
