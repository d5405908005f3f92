from tests.builders import build_workout
from tests.clients import PASSWORD, pull_page, push_changes
from tests.exports.helpers import drain_queue, pull_link_statuses, pull_workout


def test_removes_the_link(owner, connect_platform):
    connect_platform("strava")
    connect_platform("intervals_icu")

    owner.delete("/exports/links/strava")

    assert pull_link_statuses(owner) == {"intervals_icu": "connected"}


def test_revokes_the_tokens_on_the_platform(owner, connect_platform, platform):
    athlete = connect_platform(platform)

    owner.delete(f"/exports/links/{platform}")

    assert not athlete.is_authorized


def test_removes_the_link_when_the_platform_refuses_to_revoke(owner, connect_platform):
    connect_platform("intervals_icu").revoke_tokens()

    owner.delete("/exports/links/intervals_icu")

    assert pull_link_statuses(owner) == {}


def test_removes_the_link_of_a_platform_that_is_no_longer_configured(
    owner, connect_platform, platform_clients
):
    connect_platform("strava")
    del platform_clients["strava"]

    owner.delete("/exports/links/strava")

    assert pull_link_statuses(owner) == {}


def test_succeeds_without_a_link(owner):
    assert owner.delete("/exports/links/strava").status_code == 204


def test_another_user_cannot_remove_the_link(owner, other_user, connect_platform):
    connect_platform("strava")

    other_user.delete("/exports/links/strava")

    assert pull_link_statuses(owner) == {"strava": "connected"}


def test_cancels_pending_exports(owner, connect_platform):
    connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])
    cursor = pull_page(owner)["cursor"]

    owner.delete("/exports/links/strava")

    assert pull_page(owner, cursor)["workouts"][0]["exports"] == {}


def test_keeps_done_exports(owner, connect_platform, processor):
    connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])
    drain_queue(processor)

    owner.delete("/exports/links/strava")

    assert pull_workout(owner)["exports"] == {"strava": "done"}


def test_deleting_the_account_revokes_its_links(owner, connect_platform, platform):
    athlete = connect_platform(platform)
    push_changes(owner, workouts=[build_workout()])

    owner.post("/auth/delete-account", json={"password": PASSWORD})

    assert not athlete.is_authorized


def test_refused_account_deletion_revokes_nothing(owner, connect_platform):
    athlete = connect_platform("strava")

    owner.post("/auth/delete-account", json={"password": "incorrect-password"})

    assert athlete.is_authorized
