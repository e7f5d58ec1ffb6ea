from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.services.auth import get_token_user_id


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> str:
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user_id(token: BearerToken) -> UUID:
    return get_token_user_id(token)


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
