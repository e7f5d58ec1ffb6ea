from functools import cache

from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Server settings. Each field is read from the environment variable of the same name."""

    database_url: str = "postgresql:///roadtally"
    database_pool_size: int = 10
    # A phone sends no Origin header, so only a browser client needs an entry here.
    cors_origins: list[str] = []


@cache
def get_settings() -> Settings:
    return Settings()
