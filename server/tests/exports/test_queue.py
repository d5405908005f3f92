from concurrent.futures import ThreadPoolExecutor

from tests.builders import LATER, UPDATED_AT, WORKOUT_ID, build_workout
from tests.clients import pull_page, push_changes
from tests.exports.helpers import drain_queue, link_platform, list_external_ids, pull_workout


def test_first_push_queues_an_export_for_each_linked_platform(owner, connect_platform):
    connect_platform("strava")
    connect_platform("intervals_icu")

    push_changes(owner, workouts=[build_workout()])

    assert pull_workout(owner)["exports"] == {"strava": "pending", "intervals_icu": "pending"}


def test_platform_receives_the_fit_file(owner, connect_platform, processor, platform):
    athlete = connect_platform(platform)
    push_changes(owner, workouts=[build_workout()])

    drain_queue(processor)

    assert list_external_ids(athlete) == [WORKOUT_ID]
    assert athlete.activities[0].fit_file == owner.get(f"/exports/{WORKOUT_ID}/fit").content


def test_done_export_advances_the_cursor_but_not_updated_at(
    owner, connect_platform, processor, platform
):
    connect_platform(platform)
    push_changes(owner, workouts=[build_workout()])
    cursor = pull_page(owner)["cursor"]

    drain_queue(processor)

    [workout] = pull_page(owner, cursor)["workouts"]
    assert workout["exports"] == {platform: "done"}
    assert workout["updatedAt"] == UPDATED_AT


def test_concurrent_pushes_of_one_workout_upload_it_once(owner, connect_platform, processor):
    athlete = connect_platform("strava")
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: push_changes(owner, workouts=[build_workout()]), range(4)))

    drain_queue(processor)

    assert athlete.upload_count == 1


def test_connecting_does_not_queue_earlier_workouts(owner, connect_platform):
    push_changes(owner, workouts=[build_workout()])

    connect_platform("strava")

    assert pull_workout(owner)["exports"] == {}


def test_edit_of_an_earlier_workout_does_not_queue_it(owner, connect_platform):
    push_changes(owner, workouts=[build_workout()])
    connect_platform("strava")

    push_changes(owner, workouts=[build_workout(style="back", updatedAt=LATER)])

    assert pull_workout(owner)["exports"] == {}


def test_edit_after_an_export_keeps_the_exported_version(owner, connect_platform, processor):
    connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])
    drain_queue(processor)

    push_changes(owner, workouts=[build_workout(style="back", updatedAt=LATER)])

    assert pull_workout(owner)["exportDetails"] == {
        "strava": {"failureReason": None, "workoutUpdatedAt": UPDATED_AT}
    }


def test_deleting_a_workout_cancels_its_pending_export(owner, connect_platform, processor):
    athlete = connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])
    push_changes(owner, workouts=[build_workout(deleted=True, updatedAt=LATER)])

    drain_queue(processor)

    assert athlete.upload_count == 0


def test_workout_that_first_arrives_as_a_tombstone_is_not_queued(owner, connect_platform):
    connect_platform("strava")

    push_changes(owner, workouts=[build_workout(deleted=True)])

    assert pull_workout(owner)["exports"] == {}


def test_workout_goes_only_to_its_owners_athlete(
    other_user, connect_platform, fake_server, platform_store, processor
):
    connect_platform("strava")
    link_platform(other_user, fake_server, "strava", athlete_name="other")
    push_changes(other_user, workouts=[build_workout()])

    drain_queue(processor)

    upload_counts = {athlete.name: athlete.upload_count for athlete in platform_store.athletes}
    assert upload_counts == {"owner": 0, "other": 1}


def test_export_status_is_not_shared_by_users_with_the_same_workout_id(
    owner, other_user, connect_platform
):
    connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])

    push_changes(other_user, workouts=[build_workout(deleted=True)])

    assert pull_workout(owner)["exports"] == {"strava": "pending"}
    assert pull_workout(other_user)["exports"] == {}
