from app.exports.schemas import ExportLink
from app.schemas import ApiModel
from app.sync.schemas.courses import Course
from app.sync.schemas.meters import DeviceConfig, Meter, Transfer
from app.sync.schemas.programs import Program
from app.sync.schemas.settings import UserSettings
from app.sync.schemas.workouts import Workout


class ChangeSet(ApiModel):
    workouts: list[Workout] = []
    programs: list[Program] = []
    courses: list[Course] = []
    meters: list[Meter] = []
    configs: list[DeviceConfig] = []
    transfers: list[Transfer] = []
    settings: UserSettings | None = None


class ChangePage(ChangeSet):
    # Every link that the user has now, on every page.
    export_links: list[ExportLink]
    cursor: str
    has_more: bool
    # The number of records on later pages, for a progress bar.
    remaining_count: int
