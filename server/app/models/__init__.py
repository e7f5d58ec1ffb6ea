"""Importing this package registers every table in `SQLModel.metadata`."""

from app.models import account

__all__ = ["account"]
