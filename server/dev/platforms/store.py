"""The fake server's athletes and activities, in memory."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from itertools import count
from typing import Annotated, Literal

from fastapi import Depends, Request

from app.exports.schemas import Platform

# How uploads are answered. "hanging" stores the activity and never responds.
Behavior = Literal["normal", "unavailable", "rejecting", "rate_limited", "hanging"]


@dataclass(frozen=True)
class Activity:
    id: int
    external_id: str
    fit_file: bytes
    received_at: datetime


@dataclass
class Athlete:
    platform: Platform
    name: str
    scope: str = ""
    behavior: Behavior = "normal"
    authorization_code: str | None = None
    access_token: str | None = None
    refresh_token: str | None = None
    # Unix seconds. Only Strava's access tokens expire.
    access_token_expiry_ts: int = 0
    # Includes duplicates, which add no activity.
    upload_count: int = 0
    activities: list[Activity] = field(default_factory=list)

    @property
    def is_authorized(self) -> bool:
        return self.access_token is not None

    def revoke_tokens(self) -> None:
        self.access_token = None
        self.refresh_token = None


class PlatformStore:
    """Routes that use the store are `async`, so they share one thread and need no lock."""

    def __init__(self) -> None:
        self.athletes: list[Athlete] = []
        self.global_behavior: Behavior = "normal"
        self.strava_uploads: dict[int, dict[str, object]] = {}
        self._ids = count(1)

    def generate_id(self) -> int:
        return next(self._ids)

    def find_athlete(
        self,
        platform: Platform,
        key: Literal["name", "authorization_code", "access_token", "refresh_token"],
        value: str,
    ) -> Athlete | None:
        for athlete in self.athletes:
            if athlete.platform == platform and getattr(athlete, key) == value:
                return athlete
        return None

    def list_athletes(self, name: str | None) -> list[Athlete]:
        return [athlete for athlete in self.athletes if name is None or athlete.name == name]

    def get_behavior(self, athlete: Athlete) -> Behavior:
        return self.global_behavior if athlete.behavior == "normal" else athlete.behavior

    def get_or_create_activity(
        self, athlete: Athlete, external_id: str, fit_file: bytes
    ) -> tuple[Activity, bool]:
        """Return the activity and whether it is new. Only identical bytes are a duplicate."""
        athlete.upload_count += 1
        for activity in athlete.activities:
            if activity.fit_file == fit_file:
                return activity, False
        activity = Activity(self.generate_id(), external_id, fit_file, datetime.now(UTC))
        athlete.activities.append(activity)
        return activity, True


def get_store(request: Request) -> PlatformStore:
    store: PlatformStore = request.app.state.store
    return store


StoreDep = Annotated[PlatformStore, Depends(get_store)]
