from fastapi import APIRouter, BackgroundTasks, status

from app.auth.dependencies import CurrentToken, CurrentUser, MailSenderDep
from app.auth.password_reset import PasswordResetServiceDep
from app.auth.schemas import (
    ChangePasswordRequest,
    DeleteAccountRequest,
    LoginRequest,
    RequestPasswordResetRequest,
    ResetPasswordRequest,
    SessionResponse,
    SignupRequest,
)
from app.auth.service import AccountServiceDep
from app.rate_limits.dependencies import ADDRESS_RATE_LIMIT

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=status.HTTP_201_CREATED, dependencies=[ADDRESS_RATE_LIMIT])
def sign_up(body: SignupRequest, accounts: AccountServiceDep) -> SessionResponse:
    """Responds with 409 if an account with the email exists."""
    return accounts.sign_up(body)


@router.post("/login", dependencies=[ADDRESS_RATE_LIMIT])
def log_in(body: LoginRequest, accounts: AccountServiceDep) -> SessionResponse:
    """Responds with 401 for an unknown email or an incorrect password."""
    return accounts.log_in(body)


@router.post("/logout", status_code=status.HTTP_204_NO_CONTENT)
def log_out(token: CurrentToken, accounts: AccountServiceDep) -> None:
    """Revokes the request's token only."""
    accounts.log_out(token)


@router.post("/change-password", status_code=status.HTTP_204_NO_CONTENT)
def change_password(
    body: ChangePasswordRequest, token: CurrentToken, accounts: AccountServiceDep
) -> None:
    """Revokes the user's other tokens. Responds with 403 for an incorrect current password."""
    accounts.change_password(token, body)


@router.post(
    "/request-password-reset",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[ADDRESS_RATE_LIMIT],
)
def request_password_reset(
    body: RequestPasswordResetRequest,
    resets: PasswordResetServiceDep,
    mail_sender: MailSenderDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Emails a reset code. The response is the same whether or not the account exists."""
    if mail := resets.start_reset(body.email):
        background_tasks.add_task(mail_sender.send_mail, mail)


@router.post("/reset-password", dependencies=[ADDRESS_RATE_LIMIT])
def reset_password(body: ResetPasswordRequest, resets: PasswordResetServiceDep) -> SessionResponse:
    """Revokes every earlier token. Responds with 400 for an incorrect or expired code."""
    return resets.complete_reset(body)


@router.post("/delete-account", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(
    body: DeleteAccountRequest, user: CurrentUser, accounts: AccountServiceDep
) -> None:
    """Deletes the account and all its data. Responds with 403 for an incorrect password."""
    accounts.delete_account(user.email, body.password)
