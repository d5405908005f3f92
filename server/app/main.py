"""The production entry point: `uvicorn app.main:app`."""

from app.config import Settings
from app.factory import create_app
from app.mail import SmtpMailSender, SmtpSettings

app = create_app(Settings(), SmtpMailSender(SmtpSettings()))
