"""test/integration/fitExport.test.ts checks the decoded values with an independent parser."""

import struct
from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.exports.fit.binary import append_crc, encode_value
from app.exports.fit.encoder import encode_workout
from app.exports.fit.profile import RECORD
from app.sync.schemas.workouts import MAX_DURATION_S, MAX_UTC_OFFSET_MIN, Workout
from tests.builders import (
    LATER,
    build_lap,
    build_rest,
    build_set,
    build_track_point,
    build_workout,
)

UNIX_S_IN_2199 = 7_258_118_399

timestamps = st.integers(0, UNIX_S_IN_2199).map(lambda ts: datetime.fromtimestamp(ts, UTC))
durations = st.floats(0, MAX_DURATION_S)
distances = st.floats(0, 1_000_000)
styles = st.sampled_from(["free", "back", "breast", "fly", "mixed"])
laps = st.builds(
    build_lap,
    style=styles,
    durationS=durations,
    strokes=st.integers(0, 1_000_000),
    lengths=st.integers(1, 10),
)
segments = st.builds(build_set, st.lists(laps, max_size=4)) | st.builds(build_rest, durations)
track_points = st.builds(
    build_track_point,
    ts=timestamps,
    lat=st.floats(-90, 90),
    lon=st.floats(-180, 180),
    distanceM=distances,
)
workouts = st.builds(
    build_workout,
    serial=st.text(st.characters(codec="utf-8", min_codepoint=1), min_size=1, max_size=64),
    mode=st.sampled_from(["pool", "open_water"]),
    startAt=timestamps,
    utcOffsetMin=st.integers(-MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN),
    durationS=st.integers(0, MAX_DURATION_S),
    elapsedDurationS=st.integers(0, MAX_DURATION_S),
    distanceM=distances,
    poolLength=st.none() | st.floats(10, 100),
    poolUnit=st.sampled_from(["m", "yd"]),
    style=styles,
    calories=st.floats(0, 1_000_000),
    weightKg=st.none() | st.floats(20, 300),
    segments=st.lists(segments, max_size=4),
    track=st.lists(track_points, max_size=4),
).map(Workout.model_validate)


@settings(derandomize=True, database=None, deadline=None, max_examples=200)
@given(workouts)
def test_encodes_any_valid_workout_with_its_size_in_the_header(workout):
    fit_file = encode_workout(workout)

    assert struct.unpack_from("<I4s", fit_file, offset=4) == (len(fit_file) - 16, b".FIT")


def test_encodes_the_same_bytes_at_any_time(time_machine):
    workout = Workout.model_validate(build_workout())
    first_file = encode_workout(workout)
    time_machine.move_to(datetime(2040, 1, 1, tzinfo=UTC))

    assert encode_workout(workout) == first_file


@pytest.mark.parametrize(
    "overrides",
    [
        {"updatedAt": LATER},
        {"exports": {"strava": "done"}},
        {"startAt": "2026-09-11T16:05:00.000+09:00"},
    ],
)
def test_encodes_the_same_bytes_for_the_same_swim(overrides):
    first_file = encode_workout(Workout.model_validate(build_workout()))

    assert encode_workout(Workout.model_validate(build_workout(**overrides))) == first_file


def test_crc_matches_the_check_value_of_crc_16_arc():
    assert append_crc(b"123456789") == b"123456789\x3d\xbb"


@pytest.mark.parametrize("speed", [None, -1, 65.535, 1000])
def test_encodes_a_missing_or_out_of_range_value_as_invalid(speed):
    assert encode_value(RECORD.fields["speed"], speed) == b"\xff\xff"
