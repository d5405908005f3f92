from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest

from tests.builders import build_program, build_workout
from tests.clients import pull_page, push_changes


@pytest.fixture
def http_client(server_address, owner):
    base_url = f"http://{server_address}"
    with httpx2.Client(base_url=base_url, headers=owner.headers, timeout=60) as client:
        yield client


def push_record_pairs(client, writer_index, pair_count):
    for index in range(pair_count):
        push_changes(
            client,
            workouts=[build_workout(id=f"workout-{writer_index}-{index}")],
            programs=[build_program(id=f"program-{writer_index}-{index}")],
        )


def poll_record_ids(client, writers):
    """Follow the cursor until the writers have finished and no page is left."""
    record_ids = []
    cursor = None
    while True:
        are_writers_done = all(writer.done() for writer in writers)
        page = pull_page(client, cursor)
        record_ids += [record["id"] for record in page["workouts"] + page["programs"]]
        cursor = page["cursor"]
        if are_writers_done and not page["hasMore"]:
            return record_ids


def test_polling_reader_receives_each_row_of_8_concurrent_writers_once(http_client):
    with ThreadPoolExecutor(8) as executor:
        writers = [executor.submit(push_record_pairs, http_client, index, 8) for index in range(8)]
        record_ids = poll_record_ids(http_client, writers)

    assert (len(record_ids), len(set(record_ids))) == (128, 128)


def test_more_concurrent_requests_than_threads_all_succeed(http_client):
    with ThreadPoolExecutor(100) as executor:
        responses = list(executor.map(http_client.get, ["/sync"] * 100))

    assert {response.status_code for response in responses} == {200}
