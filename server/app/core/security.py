import hashlib
import secrets
from functools import cache
from threading import BoundedSemaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

_password_hasher = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)
# Each hash allocates 19 MiB, so the semaphore bounds a worker's memory during a sign-in burst.
_hashing_semaphore = BoundedSemaphore(4)


def hash_password(password: str) -> str:
    with _hashing_semaphore:
        return _password_hasher.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None takes as long and fails."""
    expected_hash = password_hash or _get_random_password_hash()
    with _hashing_semaphore:
        try:
            return _password_hasher.verify(expected_hash, password)
        except VerifyMismatchError:
            return False


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def compute_digest(value: str) -> str:
    return hashlib.sha256(value.encode()).hexdigest()


@cache
def _get_random_password_hash() -> str:
    return hash_password(generate_token())
