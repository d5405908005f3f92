import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

logger = logging.getLogger(__name__)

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
        """Runs after the response, so a failure is only logged."""
        try:
            self._send_message(build_message(mail, self._settings.from_address))
        except smtplib.SMTPRecipientsRefused:
            # The exception's message holds the user's email.
            logger.error("The SMTP relay refused a recipient")
        except OSError as error:
            logger.error("Sending a mail failed: %r", error)

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_S) as smtp:
            # Without a context, smtplib does not verify the server's certificate.
            smtp.starttls(context=ssl.create_default_context())
            smtp.login(settings.username, settings.password.get_secret_value())
            smtp.send_message(message)


def build_message(mail: Mail, from_address: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = from_address
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    # The default domain is this host's internal name.
    _name, address = parseaddr(from_address)
    message["Message-ID"] = make_msgid(domain=address.split("@")[-1])
    message.set_content(mail.body, cte="quoted-printable")
    return message
