from fastapi import APIRouter
from sqlalchemy import select

from chipmark_api import schemas
from chipmark_api.routes.dependencies import Context

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(context: Context) -> schemas.HealthResponse:
    """Replies 200 when the database responds, and 503 otherwise."""
    with context.database.begin_transaction() as transaction:
        transaction.execute(select(1))
    return schemas.HealthResponse(status="ok")
