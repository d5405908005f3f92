import pytest
from sqlmodel import delete

from app.auth.models import User
from app.translations import load_translations
from tests.clients import OWNER_EMAIL, PASSWORD
from tests.json_paths import list_paths


def submit_deletion_form(client, email=OWNER_EMAIL, password=PASSWORD):
    return client.post("/delete-account", data={"email": email, "password": password})


@pytest.mark.parametrize(
    ("url", "expected_title"),
    [
        ("/privacy", "Privacy"),
        ("/privacy?lang=ja", "プライバシー"),
        ("/privacy?lang=fr", "Privacy"),
        ("/delete-account", "Delete your account"),
        ("/delete-account?lang=es", "Eliminar tu cuenta"),
    ],
)
def test_page_is_shown_in_the_requested_language(client, url, expected_title):
    assert f"<h1>{expected_title}</h1>" in client.get(url).text


def test_page_defaults_to_the_first_supported_browser_language(client):
    response = client.get("/privacy", headers={"Accept-Language": "ca, es-ES;q=0.9, en;q=0.8"})

    assert "<h1>Privacidad</h1>" in response.text


@pytest.mark.parametrize("language", ["ja", "es"])
def test_translations_have_the_same_keys_as_english(language):
    assert list_paths(load_translations(language)) == list_paths(load_translations("en"))


def test_form_deletes_only_the_named_account(client, owner, other_user):
    response = submit_deletion_form(client, " Owner@Example.com ")

    assert "Account deleted" in response.text
    assert (owner.get("/sync").status_code, other_user.get("/sync").status_code) == (401, 200)


@pytest.mark.parametrize("fields", [{"password": "wrong"}, {"password": ""}, {"email": "invalid"}])
def test_form_reports_incorrect_credentials(client, owner, fields):
    response = submit_deletion_form(client, **fields)

    assert "The email or password is incorrect." in response.text
    assert owner.get("/sync").status_code == 200


def test_form_is_rendered_if_another_request_deletes_the_account_during_verification(
    client, owner, session, monkeypatch
):
    def verify_during_deletion(_password, _password_hash):
        session.exec(delete(User))
        session.commit()
        return True

    monkeypatch.setattr("app.auth.service.verify_password", verify_during_deletion)

    assert "<h1>Delete your account</h1>" in submit_deletion_form(client).text


def test_form_reports_the_rate_limit(client, owner):
    for _ in range(10):
        submit_deletion_form(client, password="wrong")

    assert "Too many attempts." in submit_deletion_form(client).text


def test_form_escapes_the_submitted_email(client):
    response = submit_deletion_form(client, email='"><b>')

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text
