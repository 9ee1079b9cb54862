"""Compiles the statements of the sync path once, to run them on the driver's connection.

`Connection.execute` takes several times as long as the index lookups that a small request consists
of. Without it no column type converts a value: parameters and results are in their stored form, and
each value in a statement is a `bindparam` or a `literal_column`.
"""

from functools import lru_cache

from sqlalchemy import ClauseElement
from sqlalchemy.dialects import sqlite

DIALECT = sqlite.dialect(paramstyle="named")

STATEMENT_CACHE_SIZE = 512


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def compile_statement(statement: ClauseElement) -> str:
    """The cache is keyed by the identity of `statement`, so build it only once."""
    return str(statement.compile(dialect=DIALECT))
