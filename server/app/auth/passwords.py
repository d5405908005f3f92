import base64
import hashlib

import bcrypt


def hash_password(password: str, rounds: int) -> str:
    return bcrypt.hashpw(prehash_password(password), bcrypt.gensalt(rounds)).decode()


def verify_password(password: str, password_hash: str) -> bool:
    return bcrypt.checkpw(prehash_password(password), password_hash.encode())


def prehash_password(password: str) -> bytes:
    """bcrypt rejects input above 72 bytes, which 25 Japanese characters exceed."""
    return base64.b64encode(hashlib.sha256(password.encode()).digest())
