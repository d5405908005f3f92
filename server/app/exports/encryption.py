"""Authenticated encryption of stored tokens and of the OAuth `state` parameter."""

import base64
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import BaseModel, SecretStr

from app.exports.platforms.client import AuthorizationError, Tokens
from app.exports.schemas import Platform

STATE_KEY_PURPOSE = b"export link state"
TOKENS_KEY_PURPOSE = b"export link tokens"


class LinkState(BaseModel):
    """Who started a link, and where the callback redirects to."""

    user_id: UUID
    platform: Platform
    return_url: str


def create_fernet(secret_key: SecretStr, purpose: bytes) -> Fernet:
    key_derivation = HKDF(SHA256(), length=32, salt=None, info=purpose)
    key = key_derivation.derive(secret_key.get_secret_value().encode())
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_tokens(tokens: Tokens, secret_key: SecretStr) -> bytes:
    return create_fernet(secret_key, TOKENS_KEY_PURPOSE).encrypt(tokens.model_dump_json().encode())


def decrypt_tokens(ciphertext: bytes, secret_key: SecretStr) -> Tokens:
    try:
        plaintext = create_fernet(secret_key, TOKENS_KEY_PURPOSE).decrypt(ciphertext)
    except InvalidToken as error:
        raise AuthorizationError("the tokens were encrypted with another SECRET_KEY") from error
    return Tokens.model_validate_json(plaintext)


def encrypt_state(state: LinkState, secret_key: SecretStr) -> str:
    fernet = create_fernet(secret_key, STATE_KEY_PURPOSE)
    return fernet.encrypt(state.model_dump_json().encode()).decode()


def decrypt_state(
    ciphertext: str, secret_key: SecretStr, max_age_s: int | None
) -> LinkState | None:
    """Return None if `ciphertext` is altered or older than `max_age_s`."""
    fernet = create_fernet(secret_key, STATE_KEY_PURPOSE)
    try:
        plaintext = fernet.decrypt(ciphertext.encode(), ttl=max_age_s)
    except InvalidToken:
        return None
    return LinkState.model_validate_json(plaintext)
