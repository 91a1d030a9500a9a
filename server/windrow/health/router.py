from fastapi import APIRouter
from sqlalchemy import select

from windrow.core.database import SessionDependency
from windrow.health.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
def get_health(session: SessionDependency) -> HealthResponse:
    """Answer 200 while the database accepts queries."""
    session.execute(select(1))
    return HealthResponse(status="ok")
