from pydantic import Field

from app.schemas import ApiModel, Timestamp
from app.sync.schemas.fields import Latitude, Longitude, Name, RecordId

# Above 19 legs between antipodes, so that any valid waypoints are accepted.
MAX_COURSE_DISTANCE_M = 400_000_000


class Waypoint(ApiModel):
    lat: Latitude
    lon: Longitude


class Course(ApiModel):
    id: RecordId
    name: Name
    waypoints: list[Waypoint] = Field(min_length=2, max_length=20)
    distance_m: float = Field(ge=0, le=MAX_COURSE_DISTANCE_M)
    deleted: bool = False
    updated_at: Timestamp
