from datetime import timedelta

import pytest
import time_machine

from tests.builders import (
    EARLIER,
    LATER,
    build_change_set,
    build_program,
    build_workout,
    build_workouts,
)
from tests.clients import pull_page, push_changes

LIST_KINDS = ["workouts", "programs", "courses", "meters", "configs", "transfers"]


@pytest.fixture
def cursor(owner):
    """The cursor after the settings that sign-up stores."""
    return pull_page(owner)["cursor"]


def build_encoded_track(size_bytes):
    return {"polyline": "?" * size_bytes, "timeDeltaRuns": []}


def test_pull_without_a_cursor_returns_every_kind(owner):
    push_changes(owner, **build_change_set())

    page = pull_page(owner)

    assert [len(page[kind]) for kind in LIST_KINDS] == [1, 1, 1, 1, 1, 1]
    assert page["settings"]["updatedAt"] == "2026-09-11T08:00:00.000Z"


def test_pull_without_changes_is_empty_and_keeps_the_cursor(owner, cursor):
    assert pull_page(owner, cursor) == {
        **{kind: [] for kind in LIST_KINDS},
        "settings": None,
        "exportLinks": [],
        "cursor": cursor,
        "hasMore": False,
        "remainingCount": 0,
    }


def test_pull_forbids_caching(owner):
    assert owner.get("/sync").headers["Cache-Control"] == "no-store"


def test_late_upload_with_an_old_updated_at_is_pulled(owner, cursor):
    push_changes(owner, workouts=[build_workout(updatedAt="2001-01-01T00:00:00.000Z")])

    assert len(pull_page(owner, cursor)["workouts"]) == 1


def test_edited_record_is_pulled_again(owner):
    push_changes(owner, programs=[build_program(updatedAt=EARLIER)])
    cursor = pull_page(owner)["cursor"]

    push_changes(owner, programs=[build_program(name="Edited", updatedAt=LATER)])

    assert pull_page(owner, cursor)["programs"][0]["name"] == "Edited"


def test_change_is_pulled_after_the_server_clock_goes_back(owner, cursor):
    with time_machine.travel(timedelta(hours=-1)):
        push_changes(owner, workouts=[build_workout()])

    assert len(pull_page(owner, cursor)["workouts"]) == 1


def test_page_holds_at_most_200_records(owner, cursor):
    push_changes(owner, workouts=build_workouts(202), programs=[build_program()])

    page = pull_page(owner, cursor)

    assert (len(page["workouts"]), page["hasMore"], page["remainingCount"]) == (200, True, 3)


def test_next_page_continues_across_kinds(owner, cursor):
    push_changes(owner, workouts=build_workouts(202), programs=[build_program()])

    page = pull_page(owner, pull_page(owner, cursor)["cursor"])

    assert [workout["id"] for workout in page["workouts"]] == ["workout-200", "workout-201"]
    assert (len(page["programs"]), page["hasMore"]) == (1, False)


def test_page_ends_before_it_exceeds_1_mb(owner, cursor):
    push_changes(owner, workouts=build_workouts(3, encodedTrack=build_encoded_track(400_000)))

    page = pull_page(owner, cursor)

    assert (len(page["workouts"]), page["remainingCount"]) == (2, 1)


def test_record_above_the_page_size_gets_its_own_page(owner, cursor, monkeypatch):
    monkeypatch.setattr("app.sync.pull.MAX_PAGE_BYTES", 1000)
    push_changes(owner, workouts=build_workouts(2, encodedTrack=build_encoded_track(2000)))

    page = pull_page(owner, cursor)

    assert (len(page["workouts"]), page["remainingCount"]) == (1, 1)


@pytest.mark.parametrize(
    "since",
    ["text", "\x00", "2026-09-11T08:00", "0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59", "nan"],
)
def test_invalid_cursor_is_rejected(owner, since):
    assert owner.get("/sync", params={"since": since}).status_code == 422


def test_other_user_pulls_none_of_the_owners_records(owner, other_user):
    push_changes(owner, **build_change_set())
    push_changes(other_user, programs=[build_program(id="other")])

    page = pull_page(other_user)

    assert [record.get("id") for kind in LIST_KINDS for record in page[kind]] == ["other"]
    assert page["settings"]["updatedAt"] == "1970-01-01T00:00:00.000Z"


def test_other_user_of_the_same_meter_stores_their_own_records(owner, other_user):
    push_changes(owner, **build_change_set())

    push_changes(other_user, **build_change_set())

    page = pull_page(other_user)
    assert [len(page[kind]) for kind in LIST_KINDS] == [1, 1, 1, 1, 1, 1]


@pytest.mark.parametrize("kind", LIST_KINDS)
def test_other_user_of_the_same_meter_cannot_change_a_record(owner, other_user, kind):
    push_changes(owner, **build_change_set())
    expected = pull_page(owner)

    push_changes(other_user, **{kind: [{**expected[kind][0], "deleted": True, "updatedAt": LATER}]})

    assert pull_page(owner) == expected
