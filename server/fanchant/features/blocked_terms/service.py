import unicodedata
from datetime import datetime
from uuid import UUID

import regex
from sqlalchemy import String, bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import InvalidInputError, NotFoundError
from fanchant.features.blocked_terms.errors import BlockedTermError
from fanchant.features.blocked_terms.schemas import BlockedTermOutput
from fanchant.models.blocked_terms import BlockedTerm
from fanchant.statements import run_statement

ALPHABETICAL = SortOrder([col(BlockedTerm.term)], tuple[str], is_ascending=True)

INVISIBLE_PATTERN = regex.compile(r"\p{Default_Ignorable_Code_Point}")

# Handles and hashtags join the words of a phrase with one of these, or with nothing.
WORD_SEPARATORS = " _-"
SEPARATOR_PATTERN = regex.compile(f"[{WORD_SEPARATORS}]")

TERMS_STATEMENT = select_columns(BlockedTerm.id, BlockedTerm.term)
JOINED_TERM = func.translate(BlockedTerm.term, WORD_SEPARATORS, "")
CANDIDATES_STATEMENT = TERMS_STATEMENT.where(
    func.strpos(bindparam("joined_text", type_=String()), JOINED_TERM) > 0
)


def normalize_term(text: str) -> str:
    """Fold case, width and spacing, and drop invisible characters."""
    visible_text = INVISIBLE_PATTERN.sub("", text)
    return " ".join(unicodedata.normalize("NFKC", visible_text).casefold().split())


def contains_term(text: str, term: str) -> bool:
    """Match a Latin term as a whole word only. Hangul takes particles, so it matches anywhere."""
    inside_latin_word = r"(?<=\p{Latin})\p{Latin}"
    words = [regex.escape(word) for word in SEPARATOR_PATTERN.split(term) if word]
    phrase = f"{SEPARATOR_PATTERN.pattern}*".join(words)
    pattern = f"(?!{inside_latin_word}){phrase}(?!{inside_latin_word})"
    return regex.search(pattern, text) is not None


async def find_blocked_term_id(session: AsyncSession, text: str) -> UUID | None:
    normalized_text = normalize_term(text)
    joined_text = SEPARATOR_PATTERN.sub("", normalized_text)
    candidates = await run_statement(session, CANDIDATES_STATEMENT, joined_text=joined_text)
    return next((row.id for row in candidates if contains_term(normalized_text, row.term)), None)


async def reject_blocked_terms(session: AsyncSession, text: str) -> None:
    """Call this before storing text that other fans can read."""
    if term_id := await find_blocked_term_id(session, text):
        raise BlockedTermError(f"text contains the blocked term with id={term_id}")


async def list_blocked_terms(
    session: AsyncSession, *, cursor: str | None
) -> Page[BlockedTermOutput]:
    return await fetch_page(
        session,
        TERMS_STATEMENT,
        order=ALPHABETICAL,
        cursor=cursor,
        build_item=BlockedTermOutput.model_validate,
    )


async def create_blocked_term(session: AsyncSession, text: str, *, now: datetime) -> BlockedTerm:
    term = normalize_term(text)
    if not term.strip(WORD_SEPARATORS):
        raise InvalidInputError("term has only separators or invisible characters")
    await session.exec(
        insert(BlockedTerm).values(term=term, created_at=now).on_conflict_do_nothing()
    )
    return (await session.exec(select(BlockedTerm).where(BlockedTerm.term == term))).one()


async def delete_blocked_term(session: AsyncSession, term_id: UUID) -> BlockedTerm:
    blocked_term = await session.get(BlockedTerm, term_id)
    if blocked_term is None:
        raise NotFoundError(f"term_id={term_id} does not exist")
    await session.delete(blocked_term)
    return blocked_term
