"""Events between a platform's response and the worker's record of it."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.builders import LATER, WORKOUT_ID, build_workout
from tests.clients import PASSWORD, push_changes
from tests.exports.helpers import (
    drain_queue,
    list_external_ids,
    pull_failure_reason,
    pull_link_statuses,
    pull_workout,
)

LEASE_DURATION = timedelta(minutes=2)


@pytest.fixture(autouse=True)
def athlete(owner, connect_platform, platform):
    """An athlete with one pending export."""
    athlete = connect_platform(platform)
    push_changes(owner, workouts=[build_workout()])
    return athlete


@pytest.fixture
def interrupt_attempt(processor, fake_server):
    """A function that makes one attempt, and calls `callback` when the platform has responded."""

    def interrupt_attempt(callback):
        def handle_response(_response):
            fake_server.event_hooks = {}
            callback()

        fake_server.event_hooks = {"response": [handle_response]}
        processor.process_next_export()

    return interrupt_attempt


@pytest.fixture
def crash_attempt(interrupt_attempt):
    def exit_process():
        raise SystemExit

    def crash_attempt():
        with pytest.raises(SystemExit):
            interrupt_attempt(exit_process)

    return crash_attempt


def test_leased_export_is_not_claimed_again(processor, crash_attempt):
    crash_attempt()

    assert processor.process_next_export() is False


def test_duplicate_after_a_crash_counts_as_done(
    owner, processor, platform, crash_attempt, time_machine
):
    crash_attempt()
    time_machine.move_to(datetime.now(UTC) + LEASE_DURATION)

    drain_queue(processor)

    assert pull_workout(owner)["exports"] == {platform: "done"}


def test_edit_after_a_crash_creates_no_second_activity(
    owner, athlete, processor, crash_attempt, time_machine
):
    crash_attempt()
    push_changes(owner, workouts=[build_workout(poolLength=50, distanceM=200, updatedAt=LATER)])
    time_machine.move_to(datetime.now(UTC) + LEASE_DURATION)

    drain_queue(processor)

    assert list_external_ids(athlete) == [WORKOUT_ID]


def test_fails_when_every_attempt_crashes(owner, processor, platform, crash_attempt, time_machine):
    for _ in range(3):
        crash_attempt()
        time_machine.move_to(datetime.now(UTC) + LEASE_DURATION)

    drain_queue(processor)

    assert pull_failure_reason(owner, platform) == "unavailable"


def test_ignores_the_outcome_for_a_deleted_workout(owner, interrupt_attempt):
    interrupt_attempt(lambda: push_changes(owner, workouts=[build_workout(deleted=True)]))

    assert pull_workout(owner)["exports"] == {}


def test_ignores_the_outcome_for_a_deleted_link(owner, platform, interrupt_attempt):
    interrupt_attempt(lambda: owner.delete(f"/exports/links/{platform}"))

    assert pull_workout(owner)["exports"] == {}


def test_ignores_the_outcome_for_a_deleted_account(owner, processor, interrupt_attempt):
    interrupt_attempt(lambda: owner.post("/auth/delete-account", json={"password": PASSWORD}))

    assert processor.process_next_export() is False


def test_refusal_of_old_tokens_does_not_expire_a_reconnected_link(
    owner, athlete, platform, connect_platform, interrupt_attempt
):
    athlete.revoke_tokens()

    interrupt_attempt(lambda: connect_platform(platform))

    assert pull_link_statuses(owner) == {platform: "connected"}
