from sqlalchemy import ColumnElement, Table
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import SQLModel


def get_table(table_name: str) -> Table:
    return SQLModel.metadata.tables[table_name]


def build_upsert(table: Table, *, version_column: str | None = None) -> Insert:
    """Build an INSERT that replaces the row with the same primary key.

    With `version_column`, it replaces that row only if the new value of the column is greater.
    """
    statement = insert(table)
    condition: ColumnElement[bool] | None = None
    if version_column:
        condition = statement.excluded[version_column] > table.c[version_column]
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            column: statement.excluded[column.name] for column in table.c if not column.primary_key
        },
        where=condition,
    )
