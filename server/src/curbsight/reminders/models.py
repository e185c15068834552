from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from curbsight.database import Base
from curbsight.reminders.schemas import MAX_NOTIFICATION_ID_LENGTH, ReminderState


class Reminder(Base):
    __tablename__ = "reminders"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scans.id", ondelete="CASCADE"), unique=True)
    deadline: Mapped[datetime]
    lead_minutes: Mapped[int]
    is_canceled: Mapped[bool]
    local_notification_id: Mapped[str] = mapped_column(String(MAX_NOTIFICATION_ID_LENGTH))

    @property
    def fire_at(self) -> datetime:
        return self.deadline - timedelta(minutes=self.lead_minutes)

    def get_state(self, now: datetime) -> ReminderState:
        if self.is_canceled:
            return ReminderState.CANCELED
        return ReminderState.SCHEDULED if now < self.fire_at else ReminderState.FIRED
