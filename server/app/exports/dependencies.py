from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, HTTPException, Request, status
from sqlmodel import select

from app.config import SettingsDep
from app.database import SessionDep
from app.exports.links import revoke_link
from app.exports.models import ExportLinkRow
from app.exports.platforms.client import PlatformClient
from app.exports.platforms.registry import PlatformClients
from app.exports.schemas import Platform


async def get_platform_clients(request: Request) -> PlatformClients:
    clients: PlatformClients = request.app.state.platform_clients
    return clients


PlatformClientsDep = Annotated[PlatformClients, Depends(get_platform_clients)]


async def get_platform_client(platform: Platform, clients: PlatformClientsDep) -> PlatformClient:
    if platform not in clients:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"platform {platform} is not configured")
    return clients[platform]


PlatformClientDep = Annotated[PlatformClient, Depends(get_platform_client)]


@dataclass
class LinkRevoker:
    session: SessionDep
    settings: SettingsDep
    clients: PlatformClientsDep
    background_tasks: BackgroundTasks

    def schedule_revocation(self, user_id: UUID) -> None:
        """Read the user's links now, and revoke them after the response unless the route raises."""
        query = select(ExportLinkRow).where(ExportLinkRow.user_id == user_id)
        secret_key = self.settings.secret_key
        # The lock waits for a token refresh in progress, which would invalidate the tokens read.
        for link in self.session.exec(query.with_for_update()):
            self.background_tasks.add_task(revoke_link, link, self.clients, secret_key)


LinkRevokerDep = Annotated[LinkRevoker, Depends()]
