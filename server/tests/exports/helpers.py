from datetime import timedelta

from httpx2 import URL

from app.exports.outcomes import RetryPolicy
from tests.builders import WORKOUT_ID, build_workout
from tests.clients import pull_page

RETURN_URL = "lanecall://exports"
IMMEDIATE_RETRY_POLICY = RetryPolicy(max_attempt_count=3, first_retry_delay=timedelta(0))


def build_distinct_workouts(count):
    """Each has its own serial, so that no FIT file is a duplicate of another."""
    return [build_workout(id=f"workout-{index}", serial=f"LC-{index}") for index in range(count)]


def parse_query(url):
    return dict(URL(url).params)


def post_authorization(client, platform, return_url=RETURN_URL):
    return client.post(f"/exports/links/{platform}/authorization", json={"returnUrl": return_url})


def grant_consent(client, fake_server, platform, **form_overrides):
    """Act as the in-app browser, and return the parameters that reach the app's return URL."""
    authorization_url = post_authorization(client, platform).json()["authorizationUrl"]
    fake_server.get(authorization_url).raise_for_status()
    form = {
        **parse_query(authorization_url),
        "platform": platform,
        "athlete_name": "owner",
        "decision": "authorize",
        **form_overrides,
    }
    callback_url = fake_server.post("/consent", data=form).headers["Location"]
    return parse_query(client.get(callback_url, follow_redirects=False).headers["Location"])


def link_platform(client, fake_server, platform, athlete_name):
    parameters = grant_consent(client, fake_server, platform, athlete_name=athlete_name)
    client.post(f"/exports/links/{platform}", json=parameters).raise_for_status()


def drain_queue(processor):
    while processor.process_next_export():
        pass


def pull_workout(client, workout_id=WORKOUT_ID):
    return next(workout for workout in pull_page(client)["workouts"] if workout["id"] == workout_id)


def pull_failure_reason(client, platform):
    return pull_workout(client)["exportDetails"][platform]["failureReason"]


def pull_link_statuses(client):
    return {link["platform"]: link["status"] for link in pull_page(client)["exportLinks"]}


def list_external_ids(athlete):
    return sorted(activity.external_id for activity in athlete.activities)
