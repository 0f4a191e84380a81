"""Keyset pagination. A cursor is the sort key of a page's last row, as base64url JSON."""

import base64
from collections.abc import Callable, Mapping, Sequence
from functools import lru_cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import BindParameter, Label, SQLColumnExpression, bindparam, tuple_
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
        self.cursor_parameters: list[BindParameter[Any]] = [
            bindparam(f"cursor_{index}", type_=column.label(None).type)
            for index, column in enumerate(columns)
        ]

    def apply(self, statement: ColumnSelect, *, has_cursor: bool) -> ColumnSelect:
        """Order statement, start it after the cursor, and append the sort key to its columns."""
        if has_cursor:
            key, last_key = tuple_(*self.columns), tuple_(*self.cursor_parameters)
            statement = statement.where(key > last_key if self.is_ascending else key < last_key)
        ordering = [column.asc() if self.is_ascending else column.desc() for column in self.columns]
        key_columns: list[Label[Any]] = [column.label(None) for column in self.columns]
        # add_columns returns the class of statement, but is annotated with its base class.
        return statement.add_columns(*key_columns).order_by(*ordering)  # type: ignore[return-value]

    def build_cursor(self, row: tuple[Any, ...]) -> str:
        return self.codec.encode(row[-len(self.columns) :])

    def build_cursor_params(self, cursor: str) -> dict[str, Any]:
        names = [parameter.key for parameter in self.cursor_parameters]
        return dict(zip(names, self.codec.decode(cursor), strict=True))


# SQLAlchemy traverses each new statement for its cache key, which takes longer than the query.
@lru_cache(maxsize=256)
def build_page_statement(
    statement: ColumnSelect, order: SortOrder, *, has_cursor: bool, page_size: int
) -> ColumnSelect:
    return order.apply(statement, has_cursor=has_cursor).limit(page_size + 1)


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
    page_statement = build_page_statement(
        statement, order, has_cursor=bool(cursor), page_size=page_size
    )
    cursor_params = order.build_cursor_params(cursor) if cursor else {}
    result = await session.exec(page_statement, params={**(params or {}), **cursor_params})
    return build_page(
        result.all(), build_item=build_item, build_cursor=order.build_cursor, page_size=page_size
    )
