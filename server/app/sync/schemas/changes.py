from typing import Annotated, TypeVar

from pydantic import Field

from app.exports.schemas import ExportLink
from app.schemas import ApiModel
from app.sync.schemas.courses import Course
from app.sync.schemas.meters import DeviceConfig, Meter, Transfer
from app.sync.schemas.programs import Program
from app.sync.schemas.settings import UserSettings
from app.sync.schemas.workouts import PulledWorkout, Workout

MAX_BATCH_RECORD_COUNT = 500

RecordT = TypeVar("RecordT")
Batch = Annotated[list[RecordT], Field(max_length=MAX_BATCH_RECORD_COUNT, fail_fast=True)]


class ChangesBase(ApiModel):
    programs: Batch[Program] = []
    courses: Batch[Course] = []
    meters: Batch[Meter] = []
    configs: Batch[DeviceConfig] = []
    transfers: Batch[Transfer] = []
    settings: UserSettings | None = None


class ChangeSet(ChangesBase):
    workouts: Batch[Workout] = []


class ChangePage(ChangesBase):
    workouts: list[PulledWorkout]
    # Every link that the user has now, on every page.
    export_links: list[ExportLink]
    cursor: str
    has_more: bool
    # The number of records on later pages, for a progress bar.
    remaining_count: int
