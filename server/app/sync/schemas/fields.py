from typing import Literal

DistanceUnit = Literal["m", "yd"]
Mode = Literal["pool", "open_water"]
Style = Literal["free", "back", "breast", "fly", "mixed"]
