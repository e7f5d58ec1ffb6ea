from fastapi import APIRouter, Depends, Request

from app.api.dependencies import BearerToken, get_current_user_id
from app.api.error_handlers import describe_errors
from app.schemas.auth import AuthResponse, LoginRequest, RegisterRequest
from app.services import auth

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201, responses=describe_errors(400, 409, 413, 422))
def register_user(body: RegisterRequest) -> AuthResponse:
    return auth.register_user(body.email, body.password)


@router.post("/login", responses=describe_errors(400, 401, 413, 422, 429))
def log_in_user(body: LoginRequest, request: Request) -> AuthResponse:
    client_address = request.client.host if request.client else ""
    return auth.log_in_user(body.email, body.password, client_address)


@router.post(
    "/logout",
    status_code=204,
    responses=describe_errors(401),
    dependencies=[Depends(get_current_user_id)],
)
def log_out_user(token: BearerToken) -> None:
    auth.revoke_token(token)
