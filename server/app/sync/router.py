from typing import Annotated

from fastapi import APIRouter, Query, status

from app.auth.dependencies import CurrentUser
from app.database import SessionDep
from app.schemas import EPOCH, Timestamp
from app.sync.pull import pull_changes
from app.sync.push import push_changes
from app.sync.schemas.changes import ChangePage, ChangeSet

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("")
def get_changes(
    user: CurrentUser,
    session: SessionDep,
    since: Annotated[Timestamp | None, Query(description="The previous page's cursor.")] = None,
) -> ChangePage:
    """Returns one page of the records that changed on the server after `since`."""
    return pull_changes(session, user, since or EPOCH)


@router.post("", status_code=status.HTTP_204_NO_CONTENT)
def post_changes(changes: ChangeSet, user: CurrentUser, session: SessionDep) -> None:
    """Stores each record that wins against the server's version, in one transaction."""
    push_changes(session, user.id, changes)
