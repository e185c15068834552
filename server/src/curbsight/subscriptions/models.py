from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from curbsight.database import Base
from curbsight.subscriptions.purchase import (
    GRACE_PERIOD,
    MAX_PROVIDER_REF_LENGTH,
    Plan,
    Store,
    SubscriptionStatus,
)
from curbsight.users.models import User


class Subscription(Base):
    """The last state that a store reported. A user can have several, such as one per store."""

    __tablename__ = "subscriptions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    # In utf8mb4, this column would exceed InnoDB's maximum index key length of 3072 bytes.
    provider_ref: Mapped[str] = mapped_column(
        String(MAX_PROVIDER_REF_LENGTH, collation="ascii_bin")
    )
    plan: Mapped[Plan]
    status: Mapped[SubscriptionStatus]
    current_period_end: Mapped[datetime]
    # When the request that returned this state started.
    fetched_at: Mapped[datetime]
    # None once the store can no longer resume the subscription by itself.
    next_refresh_at: Mapped[datetime | None]

    @property
    def premium_until(self) -> datetime:
        """An active subscription has the grace period too: its renewal is paid or past due."""
        is_renewing = self.status in {SubscriptionStatus.ACTIVE, SubscriptionStatus.PAST_DUE}
        return self.current_period_end + GRACE_PERIOD if is_renewing else self.current_period_end

    def grants_premium(self, now: datetime) -> bool:
        return self.status is not SubscriptionStatus.EXPIRED and now < self.premium_until


Index(None, Subscription.store, Subscription.provider_ref, unique=True)
Index(None, Subscription.store, Subscription.next_refresh_at)
