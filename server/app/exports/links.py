"""Stores, refreshes, expires and removes links, and updates the exports that depend on them."""

import logging
from collections.abc import Sequence
from uuid import UUID

from pydantic import SecretStr
from sqlmodel import Session, select

from app.exports.encryption import decrypt_tokens, encrypt_tokens
from app.exports.models import ExportLinkRow, ExportRow
from app.exports.platforms.client import AuthorizationError, PlatformClient, PlatformError, Tokens
from app.exports.platforms.registry import PlatformClients
from app.exports.schemas import ExportLink, Platform
from app.exports.transitions import start_export
from app.sync.changes import lock_user, mark_workouts_changed

logger = logging.getLogger(__name__)


def save_link(
    session: Session, user_id: UUID, platform: Platform, tokens: Tokens, secret_key: SecretStr
) -> ExportLink:
    """Create or replace a link, and restart its pending and `link_expired` exports."""
    lock_user(session, user_id)
    link = session.merge(
        ExportLinkRow(
            user_id=user_id,
            platform=platform,
            status="connected",
            encrypted_tokens=encrypt_tokens(tokens, secret_key),
            expires_at=tokens.expires_at,
        )
    )
    apply_link_status(session, link)
    session.commit()
    return ExportLink.model_validate(link, from_attributes=True)


def expire_link(session: Session, user_id: UUID, platform: Platform) -> None:
    """Fail the link's pending exports too. The caller holds the user's lock and commits."""
    link = session.get_one(ExportLinkRow, (user_id, platform))
    link.status = "expired"
    apply_link_status(session, link)


def delete_link(session: Session, user_id: UUID, platform: Platform) -> ExportLinkRow | None:
    """Delete a link with its pending and failed exports, and return it for `revoke_link`."""
    lock_user(session, user_id)
    link = session.get(ExportLinkRow, (user_id, platform), with_for_update=True)
    if link is None:
        return None
    exports = lock_unfinished_exports(session, link)
    for export in exports:
        session.delete(export)
    session.delete(link)
    publish_link_change(session, user_id, exports)
    session.commit()
    return link


def revoke_link(link: ExportLinkRow, clients: PlatformClients, secret_key: SecretStr) -> None:
    """A failure is only logged: the server has already deleted its copy of the tokens."""
    if link.platform not in clients:
        return
    try:
        clients[link.platform].revoke_tokens(decrypt_tokens(link.encrypted_tokens, secret_key))
    except PlatformError as error:
        logger.warning("Revoking a %s link failed: %s", link.platform, error)


def load_valid_tokens(
    session: Session, export: ExportRow, client: PlatformClient, secret_key: SecretStr
) -> Tokens:
    """The link's row stays locked during a refresh, because a refresh token works only once."""
    link = session.get(ExportLinkRow, (export.user_id, export.platform), with_for_update=True)
    if link is None:
        raise AuthorizationError(f"the {export.platform} link has been deleted")
    stored_tokens = decrypt_tokens(link.encrypted_tokens, secret_key)
    tokens = client.refresh_tokens(stored_tokens)
    if tokens != stored_tokens:
        link.encrypted_tokens = encrypt_tokens(tokens, secret_key)
        link.expires_at = tokens.expires_at
    return tokens


def apply_link_status(session: Session, link: ExportLinkRow) -> None:
    exports = [
        export
        for export in lock_unfinished_exports(session, link)
        if export.status == "pending" or export.failure_reason == "link_expired"
    ]
    for export in exports:
        start_export(export, link.status)
    publish_link_change(session, link.user_id, exports)


def lock_unfinished_exports(session: Session, link: ExportLinkRow) -> Sequence[ExportRow]:
    query = select(ExportRow).where(
        ExportRow.user_id == link.user_id,
        ExportRow.platform == link.platform,
        ExportRow.status != "done",
    )
    return session.exec(query.with_for_update()).all()


def publish_link_change(session: Session, user_id: UUID, exports: Sequence[ExportRow]) -> None:
    """Notify the user's phones even without `exports`, because every pull carries the links."""
    mark_workouts_changed(session, user_id, [export.workout_id for export in exports])
