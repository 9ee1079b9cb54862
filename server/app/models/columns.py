"""Column and index declarations that the planner tables share."""

from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import mapped_column

UserId = Annotated[UUID, mapped_column(ForeignKey("user.id", ondelete="CASCADE"))]


def build_sparse_index(table_name: str, *column_names: str) -> Index:
    """Returns an index of only the rows in which the last of `column_names` is not null."""
    name = "_".join(["ix", table_name, *column_names])
    return Index(name, *column_names, sqlite_where=text(f"{column_names[-1]} IS NOT NULL"))
