from typing import Literal

from pydantic import Field

from app.schemas import ApiModel, Language, Text, Timestamp
from app.sync.schemas.fields import WeightKg


class UserSettings(ApiModel):
    display_name: Text = Field(default="", max_length=40)
    weight_kg: WeightKg | None = None
    weight_unit: Literal["kg", "lb"] = "kg"
    units: Literal["metric", "imperial"] = "metric"
    language: Language = "en"
    # 0 is Sunday, as in JavaScript's `getDay`.
    first_weekday: int = Field(default=1, ge=0, le=6)
    appearance: Literal["system", "light", "dark"] = "system"
    weekly_goal_m: float | None = Field(default=None, ge=1, le=1_000_000)
    home_chart: bool = False
    updated_at: Timestamp
