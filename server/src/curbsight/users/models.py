from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from curbsight.database import Base

MAX_EMAIL_LENGTH = 254
MAX_TIMEZONE_LENGTH = 64


class User(Base):
    """An account. Its tier is derived from its subscriptions, so it has no column."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    permit_zones: Mapped[list[str]] = mapped_column(JSON, default=list)
    # The time zone of the last completed scan.
    timezone: Mapped[str] = mapped_column(String(MAX_TIMEZONE_LENGTH), default="UTC")
    trial_started_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
