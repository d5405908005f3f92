from fastapi import HTTPException, status

BEARER_CHALLENGE = {"WWW-Authenticate": "Bearer"}


class InvalidTokenError(HTTPException):
    def __init__(self, detail: str = "Token is invalid, expired or revoked") -> None:
        super().__init__(status.HTTP_401_UNAUTHORIZED, detail, BEARER_CHALLENGE)


class AccountDeletedError(InvalidTokenError):
    """The app erases its copy of the account's data when it receives this `detail`."""

    def __init__(self) -> None:
        super().__init__("account_deleted")


class InvalidCredentialsError(HTTPException):
    def __init__(self) -> None:
        super().__init__(
            status.HTTP_401_UNAUTHORIZED, "Incorrect email or password", BEARER_CHALLENGE
        )


class IncorrectPasswordError(HTTPException):
    """403 rather than 401, because the token is valid and a 401 signs the app out."""

    def __init__(self) -> None:
        super().__init__(status.HTTP_403_FORBIDDEN, "Incorrect password")


class AccountExistsError(HTTPException):
    def __init__(self) -> None:
        super().__init__(status.HTTP_409_CONFLICT, "An account with this email exists")


class InvalidResetCodeError(HTTPException):
    def __init__(self) -> None:
        super().__init__(status.HTTP_400_BAD_REQUEST, "Reset code is incorrect or expired")
