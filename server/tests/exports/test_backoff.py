from datetime import UTC, datetime

import pytest
from sqlmodel import select

from app.exports.models import ExportRow
from app.exports.outcomes import RetryPolicy
from tests.builders import build_workout
from tests.clients import push_changes
from tests.exports.helpers import pull_workout


@pytest.fixture
def retry_policy():
    return RetryPolicy()


@pytest.fixture(autouse=True)
def athlete(owner, connect_platform, time_machine):
    """A Strava athlete with one pending export, under a stopped clock."""
    time_machine.move_to(datetime.now(UTC), tick=False)
    athlete = connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])
    return athlete


@pytest.fixture
def run_attempts(processor, session, time_machine):
    """A function that makes each attempt when it is due, and returns the seconds before each."""

    def run_attempts(attempt_count):
        delays_s = []
        for _ in range(attempt_count):
            delay = session.exec(select(ExportRow.due_at)).one() - datetime.now(UTC)
            time_machine.shift(delay)
            delays_s.append(delay.total_seconds())
            processor.process_next_export()
        return delays_s

    return run_attempts


def test_doubles_the_delay_after_each_server_error(athlete, run_attempts):
    athlete.behavior = "unavailable"

    assert run_attempts(5) == [0, 2, 4, 8, 16]


def test_makes_no_attempt_before_the_delay_has_passed(athlete, processor):
    athlete.behavior = "unavailable"
    processor.process_next_export()

    assert processor.process_next_export() is False


def test_fails_after_12_server_errors(owner, athlete, run_attempts):
    athlete.behavior = "unavailable"

    run_attempts(12)

    assert pull_workout(owner)["exports"] == {"strava": "failed"}


def test_waits_15_minutes_after_a_rate_limit(athlete, run_attempts):
    athlete.behavior = "rate_limited"

    assert run_attempts(3) == [0, 900, 900]


def test_rate_limits_do_not_count_as_attempts(owner, athlete, run_attempts):
    athlete.behavior = "rate_limited"

    run_attempts(14)

    assert pull_workout(owner)["exports"] == {"strava": "pending"}


def test_stays_pending_while_strava_is_processing(owner, run_attempts):
    run_attempts(1)

    assert pull_workout(owner)["exports"] == {"strava": "pending"}


def test_polls_strava_2_seconds_after_the_upload(run_attempts):
    assert run_attempts(2) == [0, 2]
