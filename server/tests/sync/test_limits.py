import pytest

from tests.builders import build_lap, build_rest, build_set, build_track_point, build_workout
from tests.clients import pull_page, push_changes


@pytest.mark.parametrize(
    "segments",
    [
        [],
        [build_rest(0), build_set([build_lap(durationS=0, strokes=0)]), build_rest(0)],
        [build_set([build_lap(durationS=12_000, strokes=6400, lengths=400)])],
    ],
)
def test_unusual_recording_is_stored(owner, segments):
    push_changes(owner, workouts=[build_workout(segments=segments)])

    assert len(pull_page(owner)["workouts"]) == 1


def test_longest_track_that_the_app_can_import_is_stored(owner):
    cursor = pull_page(owner)["cursor"]
    point = build_track_point(lat=-33.891234, lon=-151.277654, distanceM=999_999.9)
    workout = build_workout(
        mode="open_water",
        track=[point] * 30_242,
        encodedTrack={"polyline": "A" * 500_000, "timeDeltaRuns": [[6, 1]] * 100_000},
    )

    push_changes(owner, workouts=[workout])

    assert len(pull_page(owner, cursor)["workouts"][0]["track"]) == 30_242


def test_content_length_above_4_mb_is_rejected_before_the_body_is_read(owner):
    response = owner.post("/sync", json={}, headers={"Content-Length": "4000001"})

    assert response.status_code == 413


def test_chunked_body_above_4_mb_is_rejected(owner):
    response = owner.post("/sync", content=iter([b" " * 1_000_000] * 5))

    assert response.status_code == 413
