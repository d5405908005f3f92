import operator
from typing import Annotated, Literal, NotRequired, TypeVar

from pydantic import AfterValidator, Field, SerializeAsAny, SkipValidation
from typing_extensions import TypedDict

from app.exports.schemas import WorkoutExports
from app.schemas import ApiModel, Text, Timestamp, UntruncatedTimestamp
from app.sync.schemas.fields import (
    MAX_STEP_COUNT,
    DistanceUnit,
    Latitude,
    Longitude,
    Mode,
    PaceS100,
    PoolLength,
    RecordId,
    Serial,
    Style,
    WeightKg,
)

MAX_DURATION_S = 7 * 24 * 3600
MAX_UTC_OFFSET_MIN = 18 * 60
MAX_SEGMENT_COUNT = 5_000
# A lap has at least one length, so this also limits the number of laps.
MAX_LENGTH_COUNT = 10_000
# The app keeps at most one point per 20 s, which is 30,242 in `MAX_DURATION_S`.
MAX_TRACK_POINT_COUNT = 31_000

Seconds = Annotated[float, Field(ge=0, le=MAX_DURATION_S)]
WholeSeconds = Annotated[int, Field(ge=0, le=MAX_DURATION_S)]
DistanceM = Annotated[float, Field(ge=0, le=1_000_000)]
StepIndex = Annotated[int, Field(ge=0, lt=MAX_STEP_COUNT)]
RunLength = Annotated[int, Field(ge=1, le=1_000_000)]
# Omitted from JSON when false, which keeps a workout's many laps small.
SparseFlag = Annotated[bool, Field(exclude_if=operator.not_)]


# A dict, because a push holds thousands of laps and a model takes three times as long to validate.
class Lap(TypedDict):
    style: Style
    durationS: Seconds
    strokes: Annotated[int, Field(ge=0, le=1_000_000)]
    lengths: Annotated[int, Field(ge=1, le=MAX_LENGTH_COUNT)]
    # The time comes from an uneven split, not from a measurement.
    isEstimated: NotRequired[SparseFlag]
    # The user has set or confirmed `lengths`.
    isConfirmed: NotRequired[SparseFlag]


class SetSegment(ApiModel):
    kind: Literal["set"]
    program_step_index: StepIndex | None = None
    # Seconds per 100 of the workout's pool unit.
    target_pace_s100: PaceS100 | None = None
    laps: list[Lap] = Field(max_length=MAX_LENGTH_COUNT, fail_fast=True)


class RestSegment(ApiModel):
    kind: Literal["rest"]
    program_step_index: StepIndex | None = None
    duration_s: Seconds = 0


Segment = Annotated[SetSegment | RestSegment, Field(discriminator="kind")]


def check_length_count(segments: list[Segment]) -> list[Segment]:
    laps = [lap for segment in segments if segment.kind == "set" for lap in segment.laps]
    length_count = sum(lap["lengths"] for lap in laps)
    if length_count > MAX_LENGTH_COUNT:
        raise ValueError(f"lengths must total at most {MAX_LENGTH_COUNT}, got {length_count}")
    return segments


Segments = Annotated[
    list[Segment],
    Field(max_length=MAX_SEGMENT_COUNT, fail_fast=True),
    AfterValidator(check_length_count),
]


class TrackPoint(ApiModel):
    ts: UntruncatedTimestamp
    lat: Latitude
    lon: Longitude
    # Cumulative from the first point.
    distance_m: DistanceM = 0


class EncodedTrack(ApiModel):
    """The unfiltered GPS recording, as the meter sent it."""

    polyline: Text = Field(max_length=750_000)
    # Run-length encoded seconds since the previous fix (or the start), as (delta, count) pairs.
    time_delta_runs: list[tuple[WholeSeconds, RunLength]] = Field(
        max_length=100_000, fail_fast=True
    )


class OriginalRecording(ApiModel):
    """The editable fields of a workout as they were before its first edit."""

    pool_length: PoolLength | None
    pool_unit: DistanceUnit
    style: Style
    segments: Segments


class Workout(ApiModel):
    id: RecordId
    serial: Serial
    mode: Mode
    start_at: Timestamp
    utc_offset_min: int = Field(default=0, ge=-MAX_UTC_OFFSET_MIN, le=MAX_UTC_OFFSET_MIN)
    duration_s: WholeSeconds
    elapsed_duration_s: WholeSeconds = Field(
        default_factory=lambda fields: fields.get("duration_s", 0)
    )
    distance_m: DistanceM
    pool_length: PoolLength | None = None
    pool_unit: DistanceUnit = "m"
    style: Style
    calories: float = Field(ge=0, le=1_000_000)
    weight_kg: WeightKg | None = None
    program_id: RecordId | None = None
    course_id: RecordId | None = None
    segments: Segments = []
    track: list[TrackPoint] = Field(default=[], max_length=MAX_TRACK_POINT_COUNT, fail_fast=True)
    encoded_track: EncodedTrack | None = None
    original_recording: OriginalRecording | None = None
    deleted: bool = False
    updated_at: Timestamp


SchemaT = TypeVar("SchemaT")
# Documented as `SchemaT`, but holds the lists and dicts of a JSONB column and is serialized as is.
StoredJson = Annotated[SchemaT, SkipValidation, SerializeAsAny()]


# The recording was validated when pushed. Validating it again would take most of a pull's time.
class PulledWorkout(WorkoutExports, Workout):
    """A stored workout with its export status, which only the server writes."""

    segments: StoredJson[list[Segment]]
    track: StoredJson[list[TrackPoint]]
    encoded_track: StoredJson[EncodedTrack | None]
    original_recording: StoredJson[OriginalRecording | None]
