"""The switches on which development and the end-to-end tests rely."""

import pytest

from tests.builders import WORKOUT_ID, build_workout
from tests.clients import push_changes
from tests.exports.helpers import drain_queue, link_platform, pull_failure_reason


@pytest.fixture(autouse=True)
def queue_export_for_both_users(owner, other_user, fake_server):
    for client, athlete_name in [(owner, "owner"), (other_user, "other")]:
        link_platform(client, fake_server, "strava", athlete_name)
        push_changes(client, workouts=[build_workout()])


@pytest.mark.parametrize(
    ("path", "body", "expected_reasons"),
    [
        ("/control/behavior", {"behavior": "rejecting"}, ["rejected", "rejected"]),
        ("/control/behavior", {"behavior": "rejecting", "athlete": "owner"}, ["rejected", None]),
        ("/control/expire", {}, ["link_expired", "link_expired"]),
        ("/control/expire", {"athlete": "owner"}, ["link_expired", None]),
    ],
)
def test_switch_applies_to_one_athlete_or_to_all(
    owner, other_user, fake_server, processor, path, body, expected_reasons
):
    fake_server.post(path, json=body).raise_for_status()

    drain_queue(processor)

    reasons = [pull_failure_reason(client, "strava") for client in (owner, other_user)]
    assert reasons == expected_reasons


def test_lists_the_activities_of_one_athlete(fake_server, processor):
    drain_queue(processor)

    [athlete] = fake_server.get("/control/athletes", params={"athlete": "owner"}).json()

    assert [activity["externalId"] for activity in athlete["activities"]] == [WORKOUT_ID]


def test_page_shows_the_received_activities(fake_server, processor):
    drain_queue(processor)

    assert WORKOUT_ID in fake_server.get("/").text
