from fastapi import APIRouter, HTTPException, status

from app.auth.schemas import Email
from app.mail import Mail


class FakeMailSender:
    """Prints each mail and keeps it in memory."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)


def create_mail_router(mail_sender: FakeMailSender) -> APIRouter:
    """Create the route from which end-to-end tests read a reset code."""
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/mail/latest")
    def get_latest_mail(email: Email) -> Mail:
        for mail in reversed(mail_sender.sent_mails):
            if mail.recipient == email:
                return mail
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"No mail was sent to {email}")

    return router
