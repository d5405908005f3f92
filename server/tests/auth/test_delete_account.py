from datetime import timedelta

import time_machine
from sqlmodel import SQLModel, delete, func, select

from app.auth.models import AuthToken, User
from tests.builders import build_change_set
from tests.clients import (
    OTHER_EMAIL,
    OWNER_EMAIL,
    PASSWORD,
    log_in,
    pull_page,
    push_changes,
    sign_up,
)


def delete_account(client, password=PASSWORD):
    return client.post("/auth/delete-account", json={"password": password})


def list_nonempty_tables(session):
    return [
        name
        for name, table in SQLModel.metadata.tables.items()
        if session.exec(select(func.count()).select_from(table)).one() > 0
    ]


def test_deletion_leaves_only_anonymous_rows(owner, session):
    push_changes(owner, **build_change_set())
    owner.post("/auth/request-password-reset", json={"email": OWNER_EMAIL})

    response = delete_account(owner)

    assert response.status_code == 204
    assert sorted(list_nonempty_tables(session)) == ["auth_tokens", "rate_limit_counters"]


def test_deletion_is_reported_to_the_users_other_phone(app, owner):
    second_phone = log_in(app)

    delete_account(owner)

    response = second_phone.get("/sync")
    assert (response.status_code, response.json()) == (401, {"detail": "account_deleted"})


def test_account_missing_from_a_restored_database_is_not_reported_as_deleted(owner, session):
    session.exec(delete(AuthToken))
    session.exec(delete(User))
    session.commit()

    assert owner.get("/sync").json() == {"detail": "Token is invalid, expired or revoked"}


def test_any_login_deletes_the_expired_tokens_of_a_deleted_account(app, owner, other_user, session):
    delete_account(owner)

    with time_machine.travel(timedelta(days=366)):
        log_in(app, OTHER_EMAIL)

    assert None not in session.exec(select(AuthToken.user_id)).all()


def test_token_is_not_valid_for_a_new_account_with_the_same_email(app, owner):
    delete_account(owner)

    sign_up(app, OWNER_EMAIL)

    assert owner.get("/sync").status_code == 401


def test_deletion_keeps_the_data_of_another_user_of_the_same_meter(owner, other_user):
    push_changes(owner, **build_change_set())
    push_changes(other_user, **build_change_set())
    expected = pull_page(other_user)

    delete_account(owner)

    assert pull_page(other_user) == expected


def test_incorrect_password_keeps_the_account(owner):
    response = delete_account(owner, "wrong")

    assert response.status_code == 403
    assert owner.get("/sync").status_code == 200
