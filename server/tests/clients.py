from fastapi.testclient import TestClient

OWNER_EMAIL = "owner@example.com"
OTHER_EMAIL = "other@example.com"
PASSWORD = "correct-password"
NEW_PASSWORD = "new-password"


def create_client(app, token):
    return TestClient(app, headers={"Authorization": f"Bearer {token}"})


def create_client_at(app, host):
    """Create an anonymous client whose requests appear to come from `host`."""
    return TestClient(app, client=(host, 50_000))


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def post_signup(client, email=OWNER_EMAIL, password=PASSWORD, **fields):
    return client.post("/auth/signup", json={"email": email, "password": password, **fields})


def post_login(client, email=OWNER_EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def sign_up(app, email):
    response = post_signup(TestClient(app), email).raise_for_status()
    return create_client(app, response.json()["token"])


def log_in(app, email=OWNER_EMAIL):
    response = post_login(TestClient(app), email).raise_for_status()
    return create_client(app, response.json()["token"])


def push_changes(client, **changes):
    client.post("/sync", json=changes).raise_for_status()


def pull_page(client, since=None):
    params = {"since": since} if since else {}
    return client.get("/sync", params=params).raise_for_status().json()
