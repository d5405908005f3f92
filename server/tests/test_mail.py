import smtplib
from unittest.mock import Mock

import pytest

from app.mail import Mail, SmtpMailSender, SmtpSettings, build_message

MAIL = Mail(recipient="owner@example.com", subject="再設定", body="コード")
FROM_ADDRESS = "Lanecall <sender@example.org>"
SMTP_SETTINGS = SmtpSettings(host="127.0.0.1", username="", password="", from_address=FROM_ADDRESS)


def test_japanese_mail_is_encoded_for_a_7_bit_relay():
    assert build_message(MAIL, FROM_ADDRESS).as_bytes().isascii()


def test_message_id_has_the_domain_of_the_sender():
    assert build_message(MAIL, FROM_ADDRESS)["Message-ID"].endswith("@example.org>")


@pytest.mark.parametrize(
    ("error", "expected_message"),
    [
        (TimeoutError("timed out"), "Sending a mail failed: TimeoutError('timed out')"),
        (
            smtplib.SMTPRecipientsRefused({"owner@example.com": (550, b"Unknown user")}),
            "The SMTP relay refused a recipient",
        ),
    ],
)
def test_failure_is_logged_without_the_recipient(monkeypatch, caplog, error, expected_message):
    monkeypatch.setattr("smtplib.SMTP", Mock(side_effect=error))

    SmtpMailSender(SMTP_SETTINGS).send_mail(MAIL)

    assert caplog.messages == [expected_message]
