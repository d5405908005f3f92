"""The tables of the synced records.

Nested values are read with their parent, so they are JSONB, in the API's own JSON format.
"""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import CheckConstraint, Field, SQLModel, UniqueConstraint

JsonObject = dict[str, Any]


class SyncedRow(SQLModel):
    # Of two versions of a record, the one with the greater values in these columns wins.
    version_columns: ClassVar[tuple[str, ...]] = ("updated_at",)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # Assigned by the phone. Decides conflicts.
    updated_at: datetime
    # Assigned by the server, unique per user. Orders the pull.
    changed_at: datetime
    # The size of the nested values as JSON, so that a page can be bounded without reading them.
    size_bytes: int


class DeletableRow(SyncedRow):
    # True is greater than False, so a tombstone wins against any live version.
    version_columns = ("deleted", "updated_at")

    id: str = Field(primary_key=True)
    deleted: bool


class WorkoutRow(DeletableRow, table=True):
    __tablename__ = "workouts"
    __table_args__ = (
        UniqueConstraint("user_id", "changed_at"),
        CheckConstraint("duration_s >= 0 AND distance_m >= 0 AND calories >= 0", "totals_range"),
        CheckConstraint("pool_length BETWEEN 10 AND 100", "pool_length_range"),
        CheckConstraint("NOT deleted OR (segments = '[]' AND track = '[]')", "empty_tombstone"),
    )

    serial: str
    mode: str
    start_at: datetime
    utc_offset_min: int
    duration_s: int
    elapsed_duration_s: int
    distance_m: float
    pool_length: float | None
    pool_unit: str
    style: str
    calories: float
    weight_kg: float | None
    program_id: str | None
    course_id: str | None
    segments: list[JsonObject] = Field(sa_type=JSONB)
    track: list[JsonObject] = Field(sa_type=JSONB)
    encoded_track: JsonObject | None = Field(sa_type=JSONB)
    original_recording: JsonObject | None = Field(sa_type=JSONB)


class ProgramRow(DeletableRow, table=True):
    __tablename__ = "programs"
    __table_args__ = (
        UniqueConstraint("user_id", "changed_at"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 40", "name_length"),
    )

    name: str
    distance_unit: str
    steps: list[JsonObject] = Field(sa_type=JSONB)


class CourseRow(DeletableRow, table=True):
    __tablename__ = "courses"
    __table_args__ = (
        UniqueConstraint("user_id", "changed_at"),
        CheckConstraint("jsonb_array_length(waypoints) BETWEEN 2 AND 20", "waypoint_count"),
    )

    name: str
    waypoints: list[JsonObject] = Field(sa_type=JSONB)
    distance_m: float


class MeterRow(SyncedRow, table=True):
    __tablename__ = "meters"
    __table_args__ = (
        UniqueConstraint("user_id", "changed_at"),
        CheckConstraint("battery BETWEEN 0 AND 100", "battery_range"),
        CheckConstraint("flash_free_pct BETWEEN 0 AND 100", "flash_free_pct_range"),
    )

    serial: str = Field(primary_key=True)
    model: str
    firmware: str
    name: str
    last_sync_at: datetime | None
    battery: int
    flash_free_pct: int
    paired: bool


class ConfigRow(SyncedRow, table=True):
    __tablename__ = "device_configs"
    __table_args__ = (
        UniqueConstraint("user_id", "changed_at"),
        CheckConstraint("pool_length BETWEEN 10 AND 100", "pool_length_range"),
        CheckConstraint("voice_volume BETWEEN 0 AND 10", "voice_volume_range"),
        CheckConstraint("tempo_bpm BETWEEN 20 AND 120", "tempo_bpm_range"),
    )

    serial: str = Field(primary_key=True)
    mode: str
    pool_length: float
    pool_unit: str
    voice_language: str
    voice_volume: int
    tempo_bpm: int | None
    announce_every: str
    announcement_fields: list[str] = Field(sa_type=JSONB)


class TransferRow(SyncedRow, table=True):
    __tablename__ = "transfers"
    __table_args__ = (UniqueConstraint("user_id", "changed_at"),)

    serial: str = Field(primary_key=True)
    kind: str = Field(primary_key=True)
    record_id: str = Field(primary_key=True)
    record_updated_at: datetime
    sent_at: datetime | None


class SettingsRow(SyncedRow, table=True):
    __tablename__ = "user_settings"

    display_name: str
    weight_kg: float | None
    weight_unit: str
    units: str
    language: str
    first_weekday: int
    appearance: str
    weekly_goal_m: float | None
    home_chart: bool


# Keyed by the field of `ChangeSet` that holds the table's records.
SYNCED_TABLES: dict[str, type[SyncedRow]] = {
    "workouts": WorkoutRow,
    "programs": ProgramRow,
    "courses": CourseRow,
    "meters": MeterRow,
    "configs": ConfigRow,
    "transfers": TransferRow,
    "settings": SettingsRow,
}
