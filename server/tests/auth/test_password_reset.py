import re
from datetime import timedelta

import pytest
import time_machine

from tests.builders import build_settings
from tests.clients import (
    NEW_PASSWORD,
    OTHER_EMAIL,
    OWNER_EMAIL,
    PASSWORD,
    create_client,
    create_client_at,
    post_login,
    push_changes,
)

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


def request_reset(client, email=OWNER_EMAIL):
    return client.post("/auth/request-password-reset", json={"email": email})


def reset_password(client, code, email=OWNER_EMAIL):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def send_incorrect_codes(client, attempt_count):
    for _ in range(attempt_count):
        reset_password(client, "0")


def read_last_code(mail_sender):
    return re.search(r"\d{8}", mail_sender.sent_mails[-1].body)[0]


@pytest.fixture
def code(client, owner, mail_sender):
    request_reset(client)
    return read_last_code(mail_sender)


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "30 minutes"), ("ja", "30分間"), ("es", "30 minutos")]
)
def test_code_is_mailed_in_the_users_language(client, owner, mail_sender, language, expected_text):
    push_changes(owner, settings=build_settings(language=language))

    request_reset(client)

    [mail] = mail_sender.sent_mails
    assert mail.recipient == "owner@example.com"
    assert expected_text in mail.body


def test_request_for_an_unknown_email_succeeds_without_a_mail(client, mail_sender):
    response = request_reset(client, "unknown@example.com")

    assert (response.status_code, mail_sender.sent_mails) == (204, [])


def test_requests_above_the_mail_limit_succeed_without_a_mail(client, owner, mail_sender):
    statuses = {request_reset(client).status_code for _ in range(6)}

    assert (statuses, len(mail_sender.sent_mails)) == ({204}, 5)


def test_reset_replaces_the_password(client, code):
    reset_password(client, code)

    assert post_login(client, password=NEW_PASSWORD).status_code == 200
    assert post_login(client, password=PASSWORD).status_code == 401


def test_reset_returns_a_valid_token(app, client, code):
    token = reset_password(client, code).json()["token"]

    assert create_client(app, token).get("/sync").status_code == 200


def test_reset_revokes_only_the_users_earlier_tokens(client, owner, other_user, code):
    reset_password(client, code)

    assert (owner.get("/sync").status_code, other_user.get("/sync").status_code) == (401, 200)


def test_code_is_accepted_with_separators_and_full_width_digits(client, code):
    typed_code = f" {code[:4]}-{code[4:]} ".translate(FULL_WIDTH_DIGITS)

    assert reset_password(client, typed_code).status_code == 200


def test_incorrect_code_is_rejected(client, code):
    assert reset_password(client, code[:-1]).status_code == 400


def test_code_works_once(client, code):
    reset_password(client, code)

    assert reset_password(client, code).status_code == 400


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, 200), (30, 400)])
def test_code_expires_after_30_minutes(client, code, minutes, expected_status):
    with time_machine.travel(timedelta(minutes=minutes)):
        assert reset_password(client, code).status_code == expected_status


def test_new_request_does_not_renew_an_expired_code(client, code):
    with time_machine.travel(timedelta(minutes=31)):
        request_reset(client)

        assert reset_password(client, code).status_code == 400


def test_password_change_invalidates_the_code(client, owner, code):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    owner.post("/auth/change-password", json=body)

    assert reset_password(client, code).status_code == 400


@pytest.mark.parametrize("email", [OTHER_EMAIL, "unknown@example.com"])
def test_code_is_rejected_for_another_email(client, other_user, code, email):
    request_reset(client, email)

    assert reset_password(client, code, email).status_code == 400


def test_address_is_blocked_after_5_incorrect_codes(client, code):
    send_incorrect_codes(client, 5)

    assert reset_password(client, code).status_code == 429


def test_reset_is_blocked_after_50_incorrect_codes_from_all_addresses(app, client, code):
    for index in range(10):
        send_incorrect_codes(create_client_at(app, f"192.0.2.{index}"), 5)

    assert reset_password(client, code).status_code == 429


def test_incorrect_codes_from_another_address_do_not_block_the_owner(app, client, code):
    send_incorrect_codes(create_client_at(app, "192.0.2.1"), 51)

    assert reset_password(client, code).status_code == 200


def test_repeated_request_keeps_the_code_valid(client, code):
    request_reset(client)

    assert reset_password(client, code).status_code == 200
