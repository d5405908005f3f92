from typing import Literal

from app.schemas import ApiModel, Language, Timestamp
from app.sync.schemas.fields import DistanceUnit, Mode


class Meter(ApiModel):
    serial: str
    model: Literal["full", "pool_only"]
    firmware: str
    name: str
    last_sync_at: Timestamp | None = None
    battery: int
    flash_free_pct: int
    # False once the user forgets the meter. Unlike a tombstone, pairing again reverses it.
    paired: bool = True
    updated_at: Timestamp


class DeviceConfig(ApiModel):
    serial: str
    mode: Mode
    pool_length: float
    pool_unit: DistanceUnit
    voice_language: Language = "en"
    voice_volume: int
    tempo_bpm: int | None = None
    announce_every: Literal["lap", "length", "100"]
    announcement_fields: list[Literal["time", "distance", "pace", "strokes"]] = ["time", "distance"]
    updated_at: Timestamp


class Transfer(ApiModel):
    """The version of a configuration, program or course that a meter holds."""

    serial: str
    kind: Literal["config", "program", "course"]
    # The program's or course's ID, or the serial for a configuration.
    record_id: str
    record_updated_at: Timestamp
    # Null once the record has been removed from the meter.
    sent_at: Timestamp | None
    updated_at: Timestamp
