import pytest
from pydantic import TypeAdapter, ValidationError

from app.sync.schemas.changes import ChangeSet
from app.sync.schemas.courses import Course, Waypoint
from app.sync.schemas.meters import DeviceConfig, Meter
from app.sync.schemas.programs import Program, Step
from app.sync.schemas.settings import UserSettings
from app.sync.schemas.workouts import (
    EncodedTrack,
    Lap,
    RestSegment,
    SetSegment,
    TrackPoint,
    Workout,
)
from tests import builders

VALID_RECORDS = {
    ChangeSet: {},
    Course: builders.build_course(),
    DeviceConfig: builders.build_config(),
    EncodedTrack: {"polyline": "", "timeDeltaRuns": []},
    Lap: builders.build_lap(),
    Meter: builders.build_meter(),
    Program: builders.build_program(),
    RestSegment: builders.build_rest(20),
    SetSegment: builders.build_set([]),
    Step: builders.build_step(),
    TrackPoint: builders.build_track_point(),
    UserSettings: builders.build_settings(),
    Waypoint: {"lat": 45, "lon": 7},
    Workout: builders.build_workout(),
}


def is_accepted(schema, field, value):
    try:
        TypeAdapter(schema).validate_python({**VALID_RECORDS[schema], field: value})
    except ValidationError:
        return False
    return True


@pytest.mark.parametrize(
    ("schema", "field", "minimum", "maximum"),
    [
        (Course, "distanceM", 0, 400_000_000),
        (DeviceConfig, "poolLength", 10, 100),
        (DeviceConfig, "tempoBpm", 20, 120),
        (DeviceConfig, "voiceVolume", 0, 10),
        (Lap, "durationS", 0, 604_800),
        (Lap, "lengths", 1, 10_000),
        (Lap, "strokes", 0, 1_000_000),
        (Meter, "battery", 0, 100),
        (Meter, "flashFreePct", 0, 100),
        (RestSegment, "durationS", 0, 604_800),
        (SetSegment, "programStepIndex", 0, 99),
        (SetSegment, "targetPaceS100", 0.1, 3600),
        (Step, "paceS100", 0.1, 3600),
        (Step, "repeats", 1, 50),
        (Step, "restDurationS", 0, 3600),
        (Step, "value", 1, 100_000),
        (TrackPoint, "distanceM", 0, 1_000_000),
        (TrackPoint, "lat", -90, 90),
        (TrackPoint, "lon", -180, 180),
        (UserSettings, "firstWeekday", 0, 6),
        (UserSettings, "weeklyGoalM", 1, 1_000_000),
        (UserSettings, "weightKg", 20, 300),
        (Waypoint, "lat", -90, 90),
        (Waypoint, "lon", -180, 180),
        (Workout, "calories", 0, 1_000_000),
        (Workout, "distanceM", 0, 1_000_000),
        (Workout, "durationS", 0, 604_800),
        (Workout, "elapsedDurationS", 0, 604_800),
        (Workout, "poolLength", 10, 100),
        (Workout, "utcOffsetMin", -1080, 1080),
        (Workout, "weightKg", 20, 300),
    ],
)
def test_number_is_accepted_only_within_its_range(schema, field, minimum, maximum):
    values = [minimum - 1, minimum, maximum, maximum + 1]

    assert [is_accepted(schema, field, value) for value in values] == [False, True, True, False]


@pytest.mark.parametrize(
    ("schema", "field", "unit", "max_length"),
    [
        (ChangeSet, "workouts", [builders.build_workout()], 500),
        (Course, "name", "🏊", 40),
        (Course, "waypoints", [VALID_RECORDS[Waypoint]], 20),
        (DeviceConfig, "announcementFields", ["time"], 4),
        (EncodedTrack, "polyline", "?", 750_000),
        (EncodedTrack, "timeDeltaRuns", [[1, 1]], 100_000),
        (Meter, "firmware", "1", 40),
        (Meter, "name", "a", 100),
        (Meter, "serial", "a", 64),
        (Program, "name", "🏊", 40),
        (Program, "steps", [builders.build_step()], 100),
        (UserSettings, "displayName", "🏊", 40),
        (Workout, "id", "a", 100),
        (Workout, "segments", [builders.build_rest(0)], 5_000),
        (Workout, "track", [builders.build_track_point()], 31_000),
    ],
)
def test_text_or_list_is_accepted_up_to_its_maximum_length(schema, field, unit, max_length):
    assert is_accepted(schema, field, unit * max_length)
    assert not is_accepted(schema, field, unit * (max_length + 1))


def test_workout_with_more_than_10000_lengths_in_total_is_rejected():
    segment = builders.build_set([builders.build_lap(lengths=5001)])

    assert not is_accepted(Workout, "segments", [segment, segment])


@pytest.mark.parametrize(
    ("schema", "field", "value"),
    [
        (Course, "waypoints", [VALID_RECORDS[Waypoint]]),
        (Lap, "durationS", float("nan")),
        (Program, "name", ""),
        (Program, "name", " \u3000"),
        (Program, "steps", []),
        (Step, "paceS100", 0),
        (TrackPoint, "ts", "2026-02-31T07:05:00.000Z"),
        (Workout, "id", "a/b"),
        (Workout, "startAt", "1969-12-31T23:59:59.999Z"),
        (Workout, "startAt", "2200-01-01T00:00:00.000Z"),
        (Workout, "startAt", "2026-09-11T07:05:00"),
        (Workout, "style", "sidestroke"),
    ],
)
def test_invalid_value_is_rejected(schema, field, value):
    assert not is_accepted(schema, field, value)
