from typing import Annotated, Literal

from pydantic import Field

from app.exports.schemas import ExportDetail, ExportStatus, Platform
from app.schemas import ApiModel, Timestamp
from app.sync.schemas.fields import DistanceUnit, Mode, Style


class Lap(ApiModel):
    style: Style
    duration_s: float
    strokes: int
    lengths: int


class SetSegment(ApiModel):
    kind: Literal["set"]
    program_step_index: int | None = None
    # Seconds per 100 of the workout's pool unit.
    target_pace_s100: float | None = None
    laps: list[Lap]


class RestSegment(ApiModel):
    kind: Literal["rest"]
    program_step_index: int | None = None
    duration_s: float = 0


Segment = Annotated[SetSegment | RestSegment, Field(discriminator="kind")]


class TrackPoint(ApiModel):
    ts: Timestamp
    lat: float
    lon: float
    # Cumulative from the first point.
    distance_m: float = 0


class EncodedTrack(ApiModel):
    """The unfiltered GPS recording, as the meter sent it."""

    polyline: str
    # Run-length encoded seconds since the previous fix (or the start), as (delta, count) pairs.
    time_delta_runs: list[tuple[int, int]]


class OriginalRecording(ApiModel):
    """The editable fields of a workout as they were before its first edit."""

    pool_length: float | None
    pool_unit: DistanceUnit
    style: Style
    segments: list[Segment]


class Workout(ApiModel):
    id: str
    serial: str
    mode: Mode
    start_at: Timestamp
    utc_offset_min: int = 0
    duration_s: int
    elapsed_duration_s: int = 0
    distance_m: float
    pool_length: float | None = None
    pool_unit: DistanceUnit = "m"
    style: Style
    calories: float
    weight_kg: float | None = None
    program_id: str | None = None
    course_id: str | None = None
    segments: list[Segment] = []
    track: list[TrackPoint] = []
    encoded_track: EncodedTrack | None = None
    original_recording: OriginalRecording | None = None
    deleted: bool = False
    updated_at: Timestamp
    # The server owns the export fields, and ignores them in a push.
    exports: dict[Platform, ExportStatus] = {}
    export_details: dict[Platform, ExportDetail] = {}
