from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import AwareDatetime, Field

from curbsight.schemas import CamelModel
from curbsight.signs.rule import MINUTES_PER_DAY

MAX_NOTIFICATION_ID_LENGTH = 255


class ReminderState(StrEnum):
    SCHEDULED = auto()
    FIRED = auto()
    CANCELED = auto()


class ReminderRequest(CamelModel):
    deadline: AwareDatetime = Field(
        description="No later than the scan's latest parkUntil or extendedParkUntil on any side. "
        "At a meter without a parkUntil, no later than 7 days after takenAt."
    )
    lead_minutes: int = Field(
        gt=0,
        lt=MINUTES_PER_DAY,
        description="5, 10, 15 or 30. For a deadline from 00:00 to 09:00 in the scan's time zone, "
        "also the minutes since 20:00 on the evening before.",
    )
    local_notification_id: str = Field(min_length=1, max_length=MAX_NOTIFICATION_ID_LENGTH)


class ReminderDetail(CamelModel):
    id: UUID
    scan_id: UUID
    deadline: datetime
    lead_minutes: int
    fire_at: datetime
    state: ReminderState
    local_notification_id: str
