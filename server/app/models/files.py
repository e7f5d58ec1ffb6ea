from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field, SQLModel


class FileContent(SQLModel, table=True):
    """The PDF of an `ExportFile`. Deleting that row deletes this one."""

    __tablename__ = "file_content"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "file_id"], ["export_file.user_id", "export_file.id"], ondelete="CASCADE"
        ),
    )

    user_id: UUID = Field(primary_key=True)
    file_id: str = Field(primary_key=True)
    content: bytes
