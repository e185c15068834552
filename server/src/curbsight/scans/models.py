from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, Double, ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from curbsight.database import Base
from curbsight.reminders.models import Reminder
from curbsight.scans.schemas import MAX_ADDRESS_LENGTH, FailureReason, ScanStatus
from curbsight.signs.reading import WARNING_THRESHOLD
from curbsight.signs.rule import RuleKind, Side
from curbsight.users.models import MAX_TIMEZONE_LENGTH, User
from curbsight.verdict.assessment import MoveReason, Verdict


class SignRule(Base):
    __tablename__ = "sign_rules"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scans.id", ondelete="CASCADE"), index=True)
    # The rule's index on the pole, from the top.
    position: Mapped[int]
    kind: Mapped[RuleKind]
    side: Mapped[Side]
    days: Mapped[list[int]] = mapped_column(JSON)
    start_time: Mapped[str] = mapped_column(String(5))
    end_time: Mapped[str] = mapped_column(String(5))
    weeks_of_month: Mapped[list[int] | None] = mapped_column(JSON)
    days_of_month: Mapped[list[int] | None] = mapped_column(JSON)
    start_date: Mapped[str | None] = mapped_column(String(10))
    end_date: Mapped[str | None] = mapped_column(String(10))
    includes_holidays: Mapped[bool]
    max_minutes: Mapped[int | None]
    permit_zone: Mapped[str | None] = mapped_column(Text)
    condition: Mapped[str | None] = mapped_column(Text)
    exceptions: Mapped[list[str]] = mapped_column(JSON)
    raw_text: Mapped[str] = mapped_column(Text)
    box: Mapped[dict[str, float]] = mapped_column(JSON)
    active_now: Mapped[bool]
    next_start: Mapped[datetime | None]
    is_exempt: Mapped[bool]


class Scan(Base):
    __tablename__ = "scans"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    # Relative to the photo directory, and different for every upload, even of one scan id.
    photo_path: Mapped[str] = mapped_column(String(64), unique=True)
    taken_at: Mapped[datetime]
    timezone: Mapped[str] = mapped_column(String(MAX_TIMEZONE_LENGTH))
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    address: Mapped[str | None] = mapped_column(String(MAX_ADDRESS_LENGTH))
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    priority: Mapped[bool]

    status: Mapped[ScanStatus] = mapped_column(default=ScanStatus.ANALYZING)
    failure_reason: Mapped[FailureReason | None]
    # When the photo was uploaded or, once the scan is finished, when the upload was last repeated.
    uploaded_at: Mapped[datetime]
    # How many times a worker has started to read the photo.
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When the scan counts as stalled and is queued again. None once it is done or failed.
    requeue_at: Mapped[datetime | None] = mapped_column(index=True)

    # Whether the scan is done and has coordinates. Stored so that it can be indexed.
    is_spot: Mapped[bool] = mapped_column(default=False)
    confidence: Mapped[float] = mapped_column(Double, default=0)
    verdict: Mapped[Verdict | None]
    park_until: Mapped[datetime | None]
    move_reason: Mapped[MoveReason | None]
    allowed_from: Mapped[datetime | None]
    extended_park_until: Mapped[datetime | None]
    headline_side: Mapped[Side | None]
    unsigned_side: Mapped[Side | None]
    # The JSON forms of ScanSide and ScanUnreadPanel; a change to either needs a migration.
    sides: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list, deferred=True)
    unread_panels: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list, deferred=True)

    rules: Mapped[list[SignRule]] = relationship(cascade="all, delete-orphan", passive_deletes=True)
    reminder: Mapped[Reminder | None] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def is_finished(self) -> bool:
        return self.status is not ScanStatus.ANALYZING

    @property
    def is_low_confidence(self) -> bool:
        return self.status is ScanStatus.DONE and self.confidence < WARNING_THRESHOLD

    def mark_done(self) -> None:
        self.status = ScanStatus.DONE
        self.is_spot = self.lat is not None
        self.requeue_at = None

    def mark_failed(self, reason: FailureReason) -> None:
        self.status = ScanStatus.FAILED
        self.failure_reason = reason
        self.requeue_at = None


HISTORY_INDEX = Index("ix_scans_history", Scan.user_id, Scan.taken_at, Scan.id)
Index("ix_scans_status", Scan.user_id, Scan.status, Scan.taken_at)
Index("ix_scans_spot", Scan.user_id, Scan.is_spot, Scan.taken_at)
