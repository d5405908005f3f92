from typing import Literal

from app.schemas import ApiModel, Language, Timestamp


class UserSettings(ApiModel):
    display_name: str = ""
    weight_kg: float | None = None
    weight_unit: Literal["kg", "lb"] = "kg"
    units: Literal["metric", "imperial"] = "metric"
    language: Language = "en"
    # 0 is Sunday, as in JavaScript's `getDay`.
    first_weekday: int = 1
    appearance: Literal["system", "light", "dark"] = "system"
    weekly_goal_m: float | None = None
    home_chart: bool = False
    updated_at: Timestamp
