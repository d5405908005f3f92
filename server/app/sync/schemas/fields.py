from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from app.schemas import Text

MAX_STEP_COUNT = 100


def reject_blank_text(text: str) -> str:
    if text.isspace():
        raise ValueError("text must not consist of whitespace only")
    return text


DistanceUnit = Literal["m", "yd"]
Mode = Literal["pool", "open_water"]
Style = Literal["free", "back", "breast", "fly", "mixed"]

# Excludes "/" as well as NUL, because a record ID is also a path parameter.
RecordId = Annotated[str, Field(min_length=1, max_length=100, pattern=r"^[^\x00/]*$")]
Serial = Annotated[Text, Field(min_length=1, max_length=64)]
Name = Annotated[Text, Field(min_length=1, max_length=40), AfterValidator(reject_blank_text)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
PaceS100 = Annotated[float, Field(ge=0.1, le=3600)]
PoolLength = Annotated[float, Field(ge=10, le=100)]
WeightKg = Annotated[float, Field(ge=20, le=300)]
