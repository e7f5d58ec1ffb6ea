import hashlib
import secrets
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

_password_hasher = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)
# Each hash allocates 19 MiB, which malloc then retains for that thread. Dedicated threads bound a
# worker's memory during a sign-in burst; a semaphore shared by all request threads would not.
_hashing_executor = ThreadPoolExecutor(max_workers=2)


def hash_password(password: str) -> str:
    return _hashing_executor.submit(_password_hasher.hash, password).result()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A `password_hash` of None takes as long and fails."""
    expected_hash = password_hash or _get_random_password_hash()
    try:
        return _hashing_executor.submit(_password_hasher.verify, expected_hash, password).result()
    except VerifyMismatchError:
        return False


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def compute_digest(value: str) -> str:
    return hashlib.sha256(value.encode()).hexdigest()


@cache
def _get_random_password_hash() -> str:
    return hash_password(generate_token())
