import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from app.config import Settings
from app.database import parse_database_url
from app.factory import create_app


def test_health_check_succeeds(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_check_fails_while_the_database_is_unreachable(settings, mail_sender, tmp_path):
    database_url = f"postgresql:///lanecall?host={tmp_path}"
    app = create_app(settings.model_copy(update={"database_url": database_url}), mail_sender)

    assert TestClient(app).get("/health").status_code == 503


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY"])
def test_setting_is_required(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_short_secret_key_is_rejected():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql:///lanecall", secret_key="x" * 31)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_uses_psycopg(scheme):
    assert str(parse_database_url(f"{scheme}:///lanecall")) == "postgresql+psycopg:///lanecall"


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("http://localhost:8081", 200), ("http://localhost.example.com", 400)],
)
def test_cors_allows_only_the_configured_origins(client, origin, expected_status):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    assert client.options("/sync", headers=headers).status_code == expected_status
