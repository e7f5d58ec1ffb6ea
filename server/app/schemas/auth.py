from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.schemas.base import WireModel

NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class LoginRequest(WireModel):
    email: NormalizedEmail
    password: str = Field(min_length=1, max_length=128)


class RegisterRequest(WireModel):
    email: NormalizedEmail
    password: str = Field(min_length=8, max_length=128)


class UserResponse(WireModel):
    id: UUID
    email: str
    created_at: datetime


class AuthResponse(WireModel):
    token: str
    user: UserResponse
