from fastapi import APIRouter
from sqlmodel import Session, select

from app.api.error_handlers import describe_errors
from app.db.engine import get_engine
from app.schemas.health import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health", responses=describe_errors(503))
def get_health() -> HealthResponse:
    with Session(get_engine()) as session:
        session.exec(select(1))
    return HealthResponse(status="ok")
