from typing import Annotated, Literal

from pydantic import Field

from app.schemas import EPOCH, ApiModel, Language, Text, Timestamp
from app.sync.schemas.fields import DistanceUnit, Mode, PoolLength, RecordId, Serial

AnnouncementField = Literal["time", "distance", "pace", "strokes"]
Percentage = Annotated[int, Field(ge=0, le=100)]


class Meter(ApiModel):
    serial: Serial
    model: Literal["full", "pool_only"]
    firmware: Text = Field(max_length=40)
    name: Text = Field(max_length=100)
    last_sync_at: Timestamp | None = None
    battery: Percentage
    flash_free_pct: Percentage
    # False once the user forgets the meter. Unlike a tombstone, pairing again reverses it.
    paired: bool = True
    updated_at: Timestamp = Field(
        default_factory=lambda fields: fields.get("last_sync_at") or EPOCH
    )


class DeviceConfig(ApiModel):
    serial: Serial
    mode: Mode
    pool_length: PoolLength
    pool_unit: DistanceUnit
    voice_language: Language = "en"
    voice_volume: int = Field(ge=0, le=10)
    tempo_bpm: int | None = Field(default=None, ge=20, le=120)
    announce_every: Literal["lap", "length", "100"]
    announcement_fields: list[AnnouncementField] = Field(default=["time", "distance"], max_length=4)
    updated_at: Timestamp


class Transfer(ApiModel):
    """The version of a configuration, program or course that a meter holds."""

    serial: Serial
    kind: Literal["config", "program", "course"]
    # The program's or course's ID, or the serial for a configuration.
    record_id: RecordId
    record_updated_at: Timestamp
    # Null once the record has been removed from the meter.
    sent_at: Timestamp | None
    updated_at: Timestamp
