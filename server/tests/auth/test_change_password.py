from sqlmodel import update

from app.auth.models import User
from tests.clients import NEW_PASSWORD, OTHER_EMAIL, PASSWORD, log_in, post_login


def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/change-password", json=body)


def test_change_replaces_the_password(client, owner):
    change_password(owner)

    assert post_login(client, password=NEW_PASSWORD).status_code == 200
    assert post_login(client, password=PASSWORD).status_code == 401


def test_change_revokes_every_token_but_its_own(app, owner):
    second_phone = log_in(app)

    change_password(owner)

    assert (owner.get("/sync").status_code, second_phone.get("/sync").status_code) == (200, 401)


def test_change_does_not_affect_another_user(client, owner, other_user):
    change_password(owner)

    assert other_user.get("/sync").status_code == 200
    assert post_login(client, OTHER_EMAIL).status_code == 200


def test_incorrect_current_password_is_forbidden(owner):
    assert change_password(owner, current_password="wrong").status_code == 403


def test_short_new_password_is_rejected(owner):
    assert change_password(owner, new_password="short").status_code == 422


def test_login_fails_if_the_password_changes_during_verification(
    client, owner, session, monkeypatch
):
    def verify_during_password_change(_password, _password_hash):
        session.exec(update(User).values(password_hash="changed"))
        session.commit()
        return True

    monkeypatch.setattr("app.auth.service.verify_password", verify_during_password_change)

    assert post_login(client).status_code == 401
