from typing import Literal

from app.schemas.base import WireModel


class HealthResponse(WireModel):
    status: Literal["ok"]
