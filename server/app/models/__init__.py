"""Importing this package registers every table in `SQLModel.metadata`."""

from app.models import account, files, records, sync

__all__ = ["account", "files", "records", "sync"]
