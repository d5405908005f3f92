from sqlmodel import SQLModel, func, select

from tests.builders import build_change_set
from tests.clients import OWNER_EMAIL, PASSWORD, pull_page, push_changes, sign_up


def delete_account(client, password=PASSWORD):
    return client.post("/auth/delete-account", json={"password": password})


def list_nonempty_tables(session):
    return [
        name
        for name, table in SQLModel.metadata.tables.items()
        if session.exec(select(func.count()).select_from(table)).one() > 0
    ]


def test_deletion_removes_every_row_of_the_user(owner, session):
    push_changes(owner, **build_change_set())
    owner.post("/auth/request-password-reset", json={"email": OWNER_EMAIL})

    response = delete_account(owner)

    assert response.status_code == 204
    assert list_nonempty_tables(session) == ["rate_limit_counters"]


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
