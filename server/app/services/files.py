from uuid import UUID

from sqlalchemy import Connection, func
from sqlmodel import select

from app.core.errors import ApiError
from app.db.engine import get_engine
from app.db.statements import build_upsert, get_table
from app.models.files import FileContent
from app.models.records import ExportFile
from app.services.account import lock_account

STORAGE_QUOTA_BYTES = 200 * 1024 * 1024
_PDF_SIGNATURE = b"%PDF-"


def save_file(user_id: UUID, file_id: str, content: bytes) -> None:
    """Store `content` as the PDF of the export file `file_id`, replacing an earlier upload."""
    other_files_size = select(func.coalesce(func.sum(func.octet_length(FileContent.content)), 0))
    other_files_size = other_files_size.where(
        FileContent.user_id == user_id, FileContent.file_id != file_id
    )
    with get_engine().begin() as connection:
        # The lock keeps the record alive and the quota check true until the commit.
        lock_account(connection, user_id)
        _get_file_name(connection, user_id, file_id)
        if not content.startswith(_PDF_SIGNATURE):
            raise ApiError(415, "not_a_pdf", "The request body is not a PDF.")
        if connection.execute(other_files_size).scalar_one() + len(content) > STORAGE_QUOTA_BYTES:
            raise ApiError(
                413,
                "storage_quota_exceeded",
                f"The account's files would exceed {STORAGE_QUOTA_BYTES} bytes.",
            )
        connection.execute(
            build_upsert(get_table("file_content")),
            {"user_id": user_id, "file_id": file_id, "content": content},
        )


def read_file(user_id: UUID, file_id: str) -> tuple[str, bytes]:
    """Return the file name and the PDF of the export file `file_id`."""
    query = select(FileContent.content).where(
        FileContent.user_id == user_id, FileContent.file_id == file_id
    )
    with get_engine().connect() as connection:
        file_name = _get_file_name(connection, user_id, file_id)
        content = connection.scalar(query)
    if content is None:
        raise ApiError(404, "file_not_uploaded", "The PDF of this export_file is not uploaded.")
    return file_name, content


def _get_file_name(connection: Connection, user_id: UUID, file_id: str) -> str:
    """Return the name of the export file `file_id`, or raise 404 if it is not a live record."""
    file_name = connection.scalar(
        select(ExportFile.file_name).where(ExportFile.user_id == user_id, ExportFile.id == file_id)
    )
    if file_name is None:
        raise ApiError(404, "export_file_not_found", "No export_file record has this fileId.")
    return file_name
