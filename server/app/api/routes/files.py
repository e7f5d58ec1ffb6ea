from typing import Annotated
from urllib.parse import quote

from fastapi import APIRouter, Path, Request, Response
from fastapi.concurrency import run_in_threadpool

from app.api.dependencies import CurrentUserId
from app.api.error_handlers import describe_errors
from app.schemas.fields import RecordId
from app.services import files

router = APIRouter(prefix="/files", tags=["files"])

FileId = Annotated[RecordId, Path(alias="fileId")]
_PDF_CONTENT = {"application/pdf": {"schema": {"type": "string", "format": "binary"}}}


@router.put(
    "/{fileId}",
    status_code=204,
    responses=describe_errors(401, 404, 413, 415, 422),
    openapi_extra={"requestBody": {"required": True, "content": _PDF_CONTENT}},
)
async def upload_file(user_id: CurrentUserId, file_id: FileId, request: Request) -> None:
    # FastAPI would read a body parameter before it authenticates the request.
    content = await request.body()
    await run_in_threadpool(files.save_file, user_id, file_id, content)


@router.get(
    "/{fileId}",
    response_class=Response,
    responses={200: {"content": _PDF_CONTENT}, **describe_errors(401, 404, 422)},
)
def download_file(user_id: CurrentUserId, file_id: FileId) -> Response:
    file_name, content = files.read_file(user_id, file_id)
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "X-Content-Type-Options": "nosniff",
    }
    return Response(content, media_type="application/pdf", headers=headers)
