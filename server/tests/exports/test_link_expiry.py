from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr

from app.exports.processor import ExportProcessor
from tests.builders import WORKOUT_ID, build_workout
from tests.clients import pull_page, push_changes
from tests.exports.helpers import (
    IMMEDIATE_RETRY_POLICY,
    build_distinct_workouts,
    drain_queue,
    list_external_ids,
    pull_failure_reason,
    pull_link_statuses,
)

STRAVA_TOKEN_LIFETIME = timedelta(hours=6)


@pytest.fixture
def expired_athlete(owner, connect_platform, processor, platform):
    """An athlete who removed the application before an export was attempted."""
    athlete = connect_platform(platform)
    athlete.revoke_tokens()
    push_changes(owner, workouts=[build_workout(id="earlier", startAt="2026-09-10T07:05:00Z")])
    drain_queue(processor)
    return athlete


def test_stores_the_refresh_token_of_each_refresh(owner, connect_platform, processor, time_machine):
    athlete = connect_platform("strava")

    for workout in build_distinct_workouts(2):
        time_machine.move_to(datetime.now(UTC) + STRAVA_TOKEN_LIFETIME)
        push_changes(owner, workouts=[workout])
        drain_queue(processor)

    assert list_external_ids(athlete) == ["workout-0", "workout-1"]


def test_concurrent_exports_share_one_refresh(owner, connect_platform, processor, time_machine):
    athlete = connect_platform("strava")
    push_changes(owner, workouts=build_distinct_workouts(4))
    time_machine.move_to(datetime.now(UTC) + STRAVA_TOKEN_LIFETIME)

    with ThreadPoolExecutor() as executor:
        list(executor.map(drain_queue, [processor] * 4))

    assert pull_link_statuses(owner) == {"strava": "connected"}
    assert athlete.upload_count == 4


def test_refused_refresh_token_expires_the_link(owner, connect_platform, processor, time_machine):
    connect_platform("strava").revoke_tokens()
    push_changes(owner, workouts=[build_workout()])
    time_machine.move_to(datetime.now(UTC) + STRAVA_TOKEN_LIFETIME)

    drain_queue(processor)

    assert pull_link_statuses(owner) == {"strava": "expired"}


@pytest.mark.usefixtures("expired_athlete")
def test_refused_access_token_expires_the_link(owner, platform):
    assert pull_link_statuses(owner) == {platform: "expired"}


def test_changed_secret_key_expires_the_link(owner, connect_platform, engine, platform_clients):
    connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])
    new_key = SecretStr("another-secret-key")

    drain_queue(ExportProcessor(engine, platform_clients, new_key, IMMEDIATE_RETRY_POLICY))

    assert pull_link_statuses(owner) == {"strava": "expired"}


def test_one_refusal_fails_all_pending_exports(owner, connect_platform, processor):
    connect_platform("strava").revoke_tokens()
    push_changes(owner, workouts=build_distinct_workouts(2))
    cursor = pull_page(owner)["cursor"]

    processor.process_next_export()

    workouts = pull_page(owner, cursor)["workouts"]
    reasons = [workout["exportDetails"]["strava"]["failureReason"] for workout in workouts]
    assert reasons == ["link_expired", "link_expired"]


@pytest.mark.usefixtures("expired_athlete")
def test_export_of_a_new_workout_fails_while_the_link_is_expired(owner, platform):
    push_changes(owner, workouts=[build_workout()])

    assert pull_failure_reason(owner, platform) == "link_expired"


def test_reconnecting_restarts_the_exports_that_failed_with_link_expired(
    owner, expired_athlete, connect_platform, processor, platform
):
    push_changes(owner, workouts=[build_workout()])

    connect_platform(platform)
    drain_queue(processor)

    assert list_external_ids(expired_athlete) == [WORKOUT_ID, "earlier"]


def test_reconnecting_does_not_retry_a_rejected_export(owner, connect_platform, processor):
    connect_platform("strava").behavior = "rejecting"
    push_changes(owner, workouts=[build_workout()])
    drain_queue(processor)

    connect_platform("strava")

    assert pull_failure_reason(owner, "strava") == "rejected"
