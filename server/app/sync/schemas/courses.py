from app.schemas import ApiModel, Timestamp


class Waypoint(ApiModel):
    lat: float
    lon: float


class Course(ApiModel):
    id: str
    name: str
    waypoints: list[Waypoint]
    distance_m: float
    deleted: bool = False
    updated_at: Timestamp
