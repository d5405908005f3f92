from typing import Literal

from app.schemas import ApiModel, Timestamp
from app.sync.schemas.fields import DistanceUnit, Style


class Step(ApiModel):
    kind: Literal["warmup", "swim", "rest", "cooldown"]
    target: Literal["distance", "time"]
    # Seconds for a time target, otherwise a distance in the program's unit.
    value: int
    style: Style
    pace_s100: float | None = None
    repeats: int
    rest_duration_s: int | None = None


class Program(ApiModel):
    id: str
    name: str
    distance_unit: DistanceUnit = "m"
    steps: list[Step]
    deleted: bool = False
    updated_at: Timestamp
