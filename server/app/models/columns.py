"""Column and index declarations that the planner tables share."""

from typing import Annotated, Any
from uuid import UUID

from pydantic_core import from_json, to_json
from sqlalchemy import Dialect, ForeignKey, Index, String, TypeDecorator, text
from sqlalchemy.orm import mapped_column

UserId = Annotated[UUID, mapped_column(ForeignKey("user.id", ondelete="CASCADE"))]


class JsonText(TypeDecorator[Any]):
    """JSON through the encoder of Pydantic, which is fast and also takes ids and dates."""

    impl = String
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> str:
        return to_json(value).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> Any:
        return None if value is None else from_json(value)


def build_sparse_index(table_name: str, *column_names: str) -> Index:
    """Returns an index of only the rows in which the last of `column_names` is not null."""
    name = "_".join(["ix", table_name, *column_names])
    return Index(name, *column_names, sqlite_where=text(f"{column_names[-1]} IS NOT NULL"))
