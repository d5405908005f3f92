import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_S = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    username: str
    password: SecretStr
    from_address: str


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        with smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_S) as smtp:
            # Without a context, smtplib does not verify the server's certificate.
            smtp.starttls(context=ssl.create_default_context())
            smtp.login(settings.username, settings.password.get_secret_value())
            smtp.send_message(build_message(mail, settings.from_address))


def build_message(mail: Mail, from_address: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = from_address
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid()
    message.set_content(mail.body, cte="quoted-printable")
    return message
