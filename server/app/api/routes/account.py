from fastapi import APIRouter

from app.api.dependencies import CurrentUserId
from app.api.error_handlers import describe_errors
from app.services import account

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204, responses=describe_errors(401))
def delete_account(user_id: CurrentUserId) -> None:
    account.delete_account(user_id)
