import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from curbsight.database import Base
from curbsight.users.models import User


class DailyUsage(Base):
    """Completed scans on one local day. Kept apart from scans, so deleting one refunds nothing."""

    __tablename__ = "daily_usage"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    count: Mapped[int]
