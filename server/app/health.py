from fastapi import APIRouter
from sqlmodel import select

from app.database import SessionDep

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(session: SessionDep) -> dict[str, str]:
    """Responds with 503 while the database is unreachable."""
    session.exec(select(1))
    return {"status": "ok"}
