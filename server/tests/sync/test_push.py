import pytest

from tests.builders import (
    EARLIER,
    LATER,
    UPDATED_AT,
    build_change_set,
    build_config,
    build_course,
    build_lap,
    build_meter,
    build_program,
    build_set,
    build_settings,
    build_track_point,
    build_transfer,
    build_workout,
)
from tests.clients import pull_page, push_changes

DELETABLE_KINDS = [
    ("workouts", build_workout),
    ("programs", build_program),
    ("courses", build_course),
]
LIST_KINDS = [
    *DELETABLE_KINDS,
    ("meters", build_meter),
    ("configs", build_config),
    ("transfers", build_transfer),
]


def test_workout_with_every_field_is_pulled_unchanged(owner):
    lap = build_lap(durationS=30.25, isEstimated=True, isConfirmed=True)
    segments = [
        build_set([lap], programStepIndex=0, targetPaceS100=95.3),
        {"kind": "rest", "programStepIndex": 1, "durationS": 20},
    ]
    workout = build_workout(
        utcOffsetMin=540,
        elapsedDurationS=140,
        poolLength=100 / 3,
        poolUnit="yd",
        weightKg=61.5,
        programId="program-1",
        courseId="course-1",
        segments=segments,
        track=[build_track_point(lat=-33.891234, distanceM=12.5)],
        encodedTrack={"polyline": "_p~iF\\ps|U", "timeDeltaRuns": [[0, 1], [1, 600]]},
        originalRecording={"poolLength": 25, "poolUnit": "m", "style": "fly", "segments": segments},
        deleted=False,
    )

    push_changes(owner, workouts=[workout])

    assert pull_page(owner)["workouts"] == [{**workout, "exports": {}, "exportDetails": {}}]


@pytest.mark.parametrize(("kind", "build_record"), LIST_KINDS)
@pytest.mark.parametrize(("first", "second"), [(EARLIER, LATER), (LATER, EARLIER)])
def test_newest_version_wins(owner, kind, build_record, first, second):
    push_changes(owner, **{kind: [build_record(updatedAt=first)]})

    push_changes(owner, **{kind: [build_record(updatedAt=second)]})

    assert [record["updatedAt"] for record in pull_page(owner)[kind]] == [LATER]


@pytest.mark.parametrize(("updated_at", "expected_language"), [(LATER, "es"), (EARLIER, "ja")])
def test_newest_settings_win(owner, updated_at, expected_language):
    push_changes(owner, settings=build_settings(language="ja"))

    push_changes(owner, settings=build_settings(language="es", updatedAt=updated_at))

    assert pull_page(owner)["settings"]["language"] == expected_language


@pytest.mark.parametrize(
    "updated_at", [UPDATED_AT, "2026-09-11T17:00:00+09:00", "2026-09-11T08:00:00.000999Z"]
)
def test_server_keeps_its_version_within_the_same_millisecond(owner, updated_at):
    push_changes(owner, programs=[build_program(name="Stored")])

    push_changes(owner, programs=[build_program(name="Pushed", updatedAt=updated_at)])

    assert pull_page(owner)["programs"][0]["name"] == "Stored"


@pytest.mark.parametrize("versions", [(EARLIER, LATER), (LATER, EARLIER)])
def test_newest_duplicate_in_a_batch_wins(owner, versions):
    push_changes(owner, workouts=[build_workout(updatedAt=version) for version in versions])

    assert [workout["updatedAt"] for workout in pull_page(owner)["workouts"]] == [LATER]


def test_future_updated_at_is_not_clamped(owner):
    push_changes(owner, programs=[build_program(updatedAt="2099-01-01T00:00:00.000Z")])

    assert pull_page(owner)["programs"][0]["updatedAt"] == "2099-01-01T00:00:00.000Z"


@pytest.mark.parametrize(("kind", "build_record"), DELETABLE_KINDS)
def test_older_tombstone_deletes_a_newer_version(owner, kind, build_record):
    push_changes(owner, **{kind: [build_record(updatedAt=LATER)]})

    push_changes(owner, **{kind: [build_record(updatedAt=EARLIER, deleted=True)]})

    assert pull_page(owner)[kind][0]["deleted"] is True


@pytest.mark.parametrize(("kind", "build_record"), DELETABLE_KINDS)
def test_newer_version_does_not_restore_a_tombstone(owner, kind, build_record):
    push_changes(owner, **{kind: [build_record(updatedAt=EARLIER, deleted=True)]})

    push_changes(owner, **{kind: [build_record(updatedAt=LATER)]})

    assert pull_page(owner)[kind][0]["deleted"] is True


def test_workout_tombstone_keeps_no_laps_or_track(owner):
    tombstone = build_workout(
        deleted=True,
        track=[build_track_point()],
        encodedTrack={"polyline": "??", "timeDeltaRuns": [[0, 1]]},
        originalRecording={"poolLength": 25, "poolUnit": "m", "style": "free", "segments": []},
    )

    push_changes(owner, workouts=[tombstone])

    [workout] = pull_page(owner)["workouts"]
    assert (workout["segments"], workout["track"]) == ([], [])
    assert (workout["encodedTrack"], workout["originalRecording"]) == (None, None)


def test_transfers_are_keyed_by_serial_kind_and_record_id(owner):
    differences = [{}, {"serial": "LC-2"}, {"kind": "course"}, {"recordId": "program-2"}]

    push_changes(owner, transfers=[build_transfer(**fields) for fields in differences])

    assert len(pull_page(owner)["transfers"]) == 4


def test_repeated_push_does_not_advance_the_cursor(owner):
    push_changes(owner, **build_change_set())
    cursor = pull_page(owner)["cursor"]

    push_changes(owner, **build_change_set())

    assert pull_page(owner)["cursor"] == cursor


def test_empty_push_succeeds(owner):
    assert owner.post("/sync", json={}).status_code == 204


def test_invalid_record_rejects_the_whole_push(owner):
    changes = {"workouts": [build_workout()], "programs": [build_program(name="")]}

    response = owner.post("/sync", json=changes)

    assert response.json()["detail"][0]["loc"] == ["body", "programs", 0, "name"]
    assert pull_page(owner)["workouts"] == []


@pytest.mark.parametrize("timestamp", ["2026-09-11T16:05:00+09:00", "2026-09-11T07:05:00.0009Z"])
def test_track_timestamp_is_pulled_in_utc_with_milliseconds(owner, timestamp):
    push_changes(owner, workouts=[build_workout(track=[build_track_point(ts=timestamp)])])

    assert pull_page(owner)["workouts"][0]["track"][0]["ts"] == "2026-09-11T07:05:00.000Z"


def test_pushed_export_status_is_ignored(owner):
    push_changes(owner, workouts=[build_workout(exports={"strava": "done"})])

    assert pull_page(owner)["workouts"][0]["exports"] == {}


def test_unknown_field_is_ignored(owner):
    push_changes(owner, programs=[build_program(sentTo=["LC-004F21"])])

    assert "sentTo" not in pull_page(owner)["programs"][0]


def test_elapsed_duration_defaults_to_the_duration(owner):
    push_changes(owner, workouts=[build_workout(durationS=1000)])

    assert pull_page(owner)["workouts"][0]["elapsedDurationS"] == 1000


@pytest.mark.parametrize(
    ("last_sync_at", "expected"), [(LATER, LATER), (None, "1970-01-01T00:00:00.000Z")]
)
def test_meter_updated_at_defaults_to_its_last_sync(owner, last_sync_at, expected):
    meter = build_meter(lastSyncAt=last_sync_at)
    del meter["updatedAt"]

    push_changes(owner, meters=[meter])

    assert pull_page(owner)["meters"][0]["updatedAt"] == expected


def test_false_lap_flags_are_omitted(owner):
    lap = build_lap(isEstimated=False, isConfirmed=False)

    push_changes(owner, workouts=[build_workout(segments=[build_set([lap])])])

    assert pull_page(owner)["workouts"][0]["segments"][0]["laps"] == [
        {"style": "free", "durationS": 30, "strokes": 16, "lengths": 1}
    ]
