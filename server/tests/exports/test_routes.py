import pytest

from tests.builders import WORKOUT_ID, build_workout
from tests.clients import pull_page, push_changes
from tests.exports.helpers import drain_queue

EXPORT_PATH = f"/exports/{WORKOUT_ID}"
FIT_PATH = f"/exports/{WORKOUT_ID}/fit"
WORKOUT_ROUTES = [("POST", EXPORT_PATH), ("GET", FIT_PATH)]


@pytest.fixture(autouse=True)
def push_workout(owner):
    push_changes(owner, workouts=[build_workout()])


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/exports/platforms"),
        ("POST", "/exports/links/strava/authorization"),
        ("POST", "/exports/links/strava"),
        ("DELETE", "/exports/links/strava"),
        *WORKOUT_ROUTES,
    ],
)
def test_refuses_an_anonymous_request(client, method, path):
    assert client.request(method, path).status_code == 401


@pytest.mark.parametrize(("method", "path"), WORKOUT_ROUTES)
def test_hides_the_workout_from_another_user(other_user, method, path):
    assert other_user.request(method, path).status_code == 404


@pytest.mark.parametrize(("method", "path"), WORKOUT_ROUTES)
def test_hides_a_deleted_workout(owner, method, path):
    push_changes(owner, workouts=[build_workout(deleted=True)])

    assert owner.request(method, path).status_code == 404


def test_refuses_a_workout_id_with_nul(owner):
    assert owner.get("/exports/a%00b/fit").status_code == 422


def test_downloads_a_fit_file_without_any_link(owner):
    response = owner.get(FIT_PATH)

    assert response.headers["Content-Type"] == "application/vnd.ant.fit"
    assert response.content[8:12] == b".FIT"


def test_queues_an_earlier_workout_for_every_linked_platform(owner, connect_platform):
    connect_platform("strava")
    connect_platform("intervals_icu")

    response = owner.post(EXPORT_PATH)

    assert response.status_code == 202
    assert response.json()["exports"] == {"strava": "pending", "intervals_icu": "pending"}


def test_queues_only_the_requested_platform(owner, connect_platform):
    connect_platform("strava")
    connect_platform("intervals_icu")

    response = owner.post(EXPORT_PATH, json={"platform": "strava"})

    assert response.json()["exports"] == {"strava": "pending"}


def test_queued_export_appears_in_the_next_pull(owner, connect_platform):
    connect_platform("strava")
    cursor = pull_page(owner)["cursor"]

    owner.post(EXPORT_PATH)

    assert pull_page(owner, cursor)["workouts"][0]["exports"] == {"strava": "pending"}


def test_refuses_an_export_without_any_link(owner):
    assert owner.post(EXPORT_PATH).status_code == 409


def test_refuses_an_export_to_a_platform_that_is_not_linked(owner, connect_platform):
    connect_platform("intervals_icu")

    assert owner.post(EXPORT_PATH, json={"platform": "strava"}).status_code == 409


def test_does_not_send_a_done_export_again(owner, connect_platform, processor):
    connect_platform("strava")
    owner.post(EXPORT_PATH)
    drain_queue(processor)

    response = owner.post(EXPORT_PATH)

    assert response.json()["exports"] == {"strava": "done"}
