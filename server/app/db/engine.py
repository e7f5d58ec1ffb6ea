from functools import cache

from sqlalchemy import URL, Engine, make_url
from sqlmodel import create_engine

from app.core.config import get_settings


def get_database_url() -> URL:
    return make_url(get_settings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    """Return the worker's engine.

    Open a short `Session(get_engine())` inside each function. A session shared through `Depends`
    holds its connection while the request waits for a thread, which exhausts the pool under load.
    """
    return create_engine(
        get_database_url(),
        pool_size=get_settings().database_pool_size,
        pool_pre_ping=True,
        # Keeps password hashes and coordinates out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": 5},
    )
