import logging
from contextlib import suppress
from datetime import UTC, datetime
from uuid import uuid4

from pydantic import SecretStr
from sqlalchemy import Engine
from sqlalchemy.orm import sessionmaker
from sqlmodel import Session, col, select

from app.auth.errors import AccountDeletedError
from app.exports.fit.encoder import encode_workout
from app.exports.links import load_valid_tokens
from app.exports.models import ExportRow
from app.exports.outcomes import Outcome, RetryPolicy, apply_outcome
from app.exports.platforms.client import PlatformError, UnavailableError, Upload
from app.exports.platforms.registry import PlatformClients
from app.sync.changes import lock_user, mark_workouts_changed
from app.sync.models import WorkoutRow
from app.sync.schemas.workouts import Workout

logger = logging.getLogger(__name__)


class ExportProcessor:
    """Sends due exports. Any number of processors can share one database.

    Each step is a short transaction of its own, so no lock is held during an upload.
    """

    def __init__(
        self, engine: Engine, clients: PlatformClients, secret_key: SecretStr, policy: RetryPolicy
    ) -> None:
        self._sessions = sessionmaker(engine, class_=Session, expire_on_commit=False)
        self._clients = clients
        self._secret_key = secret_key
        self._policy = policy

    def process_next_export(self) -> bool:
        """Make one attempt at the export that has been due longest. Return False if none is due."""
        claim = self._claim_export()
        if claim is None:
            return False
        if claim.attempt_count > self._policy.max_attempt_count:
            # The last attempt crashed without an outcome, and another might crash as well.
            self._record_outcome(claim, UnavailableError("max_attempt_count exceeded"))
        elif upload := self._prepare_upload(claim):
            self._record_outcome(claim, self._send_upload(claim, upload))
        return True

    def _claim_export(self) -> ExportRow | None:
        now = datetime.now(UTC)
        query = (
            select(ExportRow)
            .where(ExportRow.status == "pending", col(ExportRow.due_at) <= now)
            .order_by(col(ExportRow.due_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        with self._sessions.begin() as session:
            export = session.exec(query).first()
            if export is not None:
                export.lease_id = uuid4()
                export.due_at = now + self._policy.lease_duration
                export.attempt_count += 1
            return export

    def _prepare_upload(self, claim: ExportRow) -> Upload | None:
        with self._sessions.begin() as session:
            export = lock_claimed_export(session, claim)
            if export is None:
                return None
            if export.fit_file is None:
                row = session.get_one(WorkoutRow, (export.user_id, export.workout_id))
                export.fit_file = encode_workout(Workout.model_validate(row, from_attributes=True))
                export.workout_updated_at = row.updated_at
            return Upload(export.fit_file, export.workout_id, export.upload_id)

    def _send_upload(self, claim: ExportRow, upload: Upload) -> Outcome:
        client = self._clients.get(claim.platform)
        try:
            if client is None:
                raise UnavailableError("the platform has no credentials configured")
            with self._sessions.begin() as session:
                tokens = load_valid_tokens(session, claim, client, self._secret_key)
            return client.send_upload(tokens, upload)
        except PlatformError as error:
            logger.warning("Export of %r to %s failed: %s", claim.workout_id, claim.platform, error)
            return error

    def _record_outcome(self, claim: ExportRow, outcome: Outcome) -> None:
        # `lock_user` raises if the account, and so the export, was deleted during the upload.
        with suppress(AccountDeletedError), self._sessions.begin() as session:
            lock_user(session, claim.user_id)
            export = lock_claimed_export(session, claim)
            if export is None:
                return
            apply_outcome(session, export, outcome, self._policy)
            if export.status != "pending":
                mark_workouts_changed(session, export.user_id, [export.workout_id])


def lock_claimed_export(session: Session, claim: ExportRow) -> ExportRow | None:
    """Return None if the export was cancelled, restarted or claimed by another worker."""
    key = (claim.user_id, claim.workout_id, claim.platform)
    export = session.get(ExportRow, key, with_for_update=True)
    return export if export is not None and export.lease_id == claim.lease_id else None
