from typing import Literal

from pydantic import Field

from app.schemas import ApiModel, Timestamp
from app.sync.schemas.fields import MAX_STEP_COUNT, DistanceUnit, Name, PaceS100, RecordId, Style


class Step(ApiModel):
    kind: Literal["warmup", "swim", "rest", "cooldown"]
    target: Literal["distance", "time"]
    # Seconds for a time target, otherwise a distance in the program's unit.
    value: int = Field(ge=1, le=100_000)
    style: Style
    pace_s100: PaceS100 | None = None
    repeats: int = Field(ge=1, le=50)
    rest_duration_s: int | None = Field(default=None, ge=0, le=3600)


class Program(ApiModel):
    id: RecordId
    name: Name
    distance_unit: DistanceUnit = "m"
    steps: list[Step] = Field(min_length=1, max_length=MAX_STEP_COUNT)
    deleted: bool = False
    updated_at: Timestamp
