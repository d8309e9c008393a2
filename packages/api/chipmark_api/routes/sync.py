from fastapi import APIRouter

from chipmark_api import schemas
from chipmark_api.routes.dependencies import Claims, Context
from chipmark_api.services import pull, push

router = APIRouter(tags=["sync"])


@router.get("/sync")
def pull_changes(context: Context, claims: Claims, since: schemas.Cursor = None) -> schemas.PullResponse:
    """Returns one page of the rows that changed after the cursor `since`; without it, the first page of all rows."""
    return pull.pull_changes(context.database, user_id=claims.user_id, since=since)


@router.post("/sync")
def push_changes(context: Context, claims: Claims, body: schemas.PushRequest) -> schemas.PushResponse:
    """Applies the changes in one transaction and returns the current row for each."""
    return push.push_changes(
        context.database, user_id=claims.user_id, expected_wiped_at=body.expected_wiped_at, changes=body.changes
    )
