from datetime import datetime
from uuid import UUID

from pydantic import Field

from curbsight.schemas import CamelModel
from curbsight.verdict.assessment import MoveReason, Verdict


class CarFinderAccess(CamelModel):
    is_available: bool
    trial_ends_at: datetime | None = Field(
        description="Null for a premium user, and before the first saved spot."
    )


class Spot(CamelModel):
    scan_id: UUID
    lat: float
    lng: float
    address: str | None
    parked_at: datetime
    timezone: str
    verdict: Verdict
    park_until: datetime | None
    move_reason: MoveReason | None
    has_newer_scan_without_location: bool


class SpotResponse(CamelModel):
    spot: Spot | None = Field(description="Null if no completed scan has coordinates.")
