"""Real worker processes against the fake server on a loopback socket."""

import multiprocessing
import time
from datetime import timedelta

import httpx2
import pytest

from app.exports.outcomes import RetryPolicy
from app.exports.platforms.registry import create_platform_clients
from app.exports.worker import run_worker
from dev.platforms.settings import build_export_settings
from tests.builders import build_workout
from tests.clients import pull_page, push_changes
from tests.exports.helpers import build_distinct_workouts, list_external_ids
from tests.servers import run_server

TIMEOUT_S = 60
POLL_INTERVAL_S = 0.1
RETRY_POLICY = RetryPolicy(first_retry_delay=timedelta(0), lease_duration=timedelta(seconds=1))


@pytest.fixture
def fake_server_port(platforms_app, platform_store):
    platforms_app.state.store = platform_store
    with run_server(platforms_app) as port:
        yield port


@pytest.fixture
def fake_server(fake_server_port):
    with httpx2.Client(base_url=f"http://127.0.0.1:{fake_server_port}") as http_client:
        yield http_client


@pytest.fixture
def platform_clients(fake_server, fake_server_port):
    return create_platform_clients(build_export_settings(fake_server_port), fake_server)


@pytest.fixture
def start_worker(settings, fake_server_port):
    worker_settings = settings.model_copy(
        update={"exports": build_export_settings(fake_server_port)}
    )
    # The fork server imports the modules once for all workers.
    context = multiprocessing.get_context("forkserver")
    context.set_forkserver_preload(["app.exports.worker", "pytest"])
    workers = []

    def start_worker():
        worker = context.Process(target=run_worker, args=(worker_settings, RETRY_POLICY))
        worker.start()
        workers.append(worker)
        return worker

    yield start_worker
    for worker in workers:
        worker.kill()
        worker.join()


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_S
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was still false after {TIMEOUT_S} s"
        time.sleep(POLL_INTERVAL_S)


def are_all_exports_done(client, platform):
    return all(
        workout["exports"] == {platform: "done"} for workout in pull_page(client)["workouts"]
    )


def test_each_workout_arrives_once_when_a_worker_is_killed_during_an_upload(
    owner, connect_platform, platform, start_worker
):
    athlete = connect_platform(platform)
    push_changes(owner, workouts=build_distinct_workouts(3))
    athlete.behavior = "hanging"
    first_worker = start_worker()
    wait_until(lambda: athlete.upload_count == 1)
    start_worker()

    first_worker.kill()
    athlete.behavior = "normal"
    wait_until(lambda: are_all_exports_done(owner, platform))

    assert list_external_ids(athlete) == ["workout-0", "workout-1", "workout-2"]


def test_worker_exits_normally_on_sigterm(owner, connect_platform, start_worker):
    connect_platform("strava")
    push_changes(owner, workouts=[build_workout()])
    worker = start_worker()
    wait_until(lambda: are_all_exports_done(owner, "strava"))

    worker.terminate()
    worker.join(TIMEOUT_S)

    assert worker.exitcode == 0
