from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

from app.api.dependencies import CurrentUserId
from app.api.error_handlers import describe_errors
from app.api.push_route import PushRoute
from app.schemas.fields import INITIAL_CURSOR, Cursor, RecordId
from app.schemas.sync import PullResponse, PushRequest, PushResponse, RejectedRecord
from app.services import pull, push

push_router = APIRouter(tags=["sync"], route_class=PushRoute)
pull_router = APIRouter(tags=["sync"])


@push_router.post("/sync/push", responses=describe_errors(400, 401, 413, 422))
def push_records(user_id: CurrentUserId, body: PushRequest) -> PushResponse:
    valid_records = []
    rejected_records = []
    for record in body.records:
        if isinstance(record, RejectedRecord):
            rejected_records.append(record)
        else:
            valid_records.append(record)
    push.push_records(user_id, valid_records)
    return PushResponse(rejected_records=rejected_records)


@pull_router.get("/sync/pull", response_model=PullResponse, responses=describe_errors(401, 422))
def pull_records(
    user_id: CurrentUserId,
    since: Cursor | None = None,
    limit: Annotated[int, Query(ge=1, le=5000)] = 1000,
    workday_id: Annotated[RecordId | None, Query(alias="workdayId")] = None,
) -> Response:
    cursor = since or INITIAL_CURSOR
    if workday_id is None:
        page = pull.pull_changes(user_id, cursor, limit)
    else:
        page = pull.pull_route(user_id, workday_id, cursor, limit)
    return Response(
        to_json(page), media_type="application/json", headers={"Cache-Control": "no-store"}
    )
