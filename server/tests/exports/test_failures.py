import pytest

from tests.builders import LATER, UPDATED_AT, WORKOUT_ID, build_workout
from tests.clients import push_changes
from tests.exports.helpers import drain_queue, pull_failure_reason, pull_workout


@pytest.fixture
def athlete(owner, connect_platform, platform):
    """An athlete with one pending export."""
    athlete = connect_platform(platform)
    push_changes(owner, workouts=[build_workout()])
    return athlete


def test_succeeds_after_a_server_error(owner, athlete, processor, platform):
    athlete.behavior = "unavailable"
    processor.process_next_export()
    athlete.behavior = "normal"

    drain_queue(processor)

    assert pull_workout(owner)["exports"] == {platform: "done"}


@pytest.mark.parametrize(
    ("behavior", "expected_reason"), [("unavailable", "unavailable"), ("rejecting", "rejected")]
)
def test_reports_the_failure_reason(owner, athlete, processor, platform, behavior, expected_reason):
    athlete.behavior = behavior

    drain_queue(processor)

    workout = pull_workout(owner)
    assert workout["exports"] == {platform: "failed"}
    assert workout["exportDetails"] == {
        platform: {"failureReason": expected_reason, "workoutUpdatedAt": None}
    }


@pytest.mark.usefixtures("athlete")
def test_fails_when_the_platform_is_no_longer_configured(
    owner, processor, platform, platform_clients
):
    del platform_clients[platform]

    drain_queue(processor)

    assert pull_failure_reason(owner, platform) == "unavailable"


def test_manual_retry_sends_the_current_version(owner, athlete, processor, platform):
    athlete.behavior = "rejecting"
    drain_queue(processor)
    athlete.behavior = "normal"
    push_changes(owner, workouts=[build_workout(style="back", updatedAt=LATER)])

    owner.post(f"/exports/{WORKOUT_ID}")
    drain_queue(processor)

    assert pull_workout(owner)["exportDetails"] == {
        platform: {"failureReason": None, "workoutUpdatedAt": LATER}
    }


def test_automatic_retry_sends_the_version_of_the_first_attempt(
    owner, athlete, processor, platform
):
    first_file = owner.get(f"/exports/{WORKOUT_ID}/fit").content
    athlete.behavior = "unavailable"
    processor.process_next_export()
    athlete.behavior = "normal"
    push_changes(owner, workouts=[build_workout(style="back", updatedAt=LATER)])

    drain_queue(processor)

    assert athlete.activities[0].fit_file == first_file
    assert pull_workout(owner)["exportDetails"][platform]["workoutUpdatedAt"] == UPDATED_AT
