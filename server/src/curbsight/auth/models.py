from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from curbsight.database import Base
from curbsight.users.models import MAX_EMAIL_LENGTH, User


class SignInCode(Base):
    """The one valid code of an address, which need not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(255))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class UserSession(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
