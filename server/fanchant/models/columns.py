"""Column types and constraints that several tables use."""

from enum import StrEnum

from sqlalchemy import CheckConstraint, Enum, String
from sqlalchemy.dialects.postgresql import ARRAY

STRING_ARRAY = ARRAY(String, dimensions=1)


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members' values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def require_non_negative(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"{column_name} >= 0", name=f"non_negative_{column_name}")


def require_one_target(*column_names: str) -> CheckConstraint:
    return CheckConstraint(f"num_nonnulls({', '.join(column_names)}) = 1", name="one_target")
