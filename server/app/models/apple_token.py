from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class AppleToken(Base):
    """Apple's refresh token for a user. Once `user_id` is null, the token awaits revocation."""

    __tablename__ = "apple_token"

    refresh_token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user.id", ondelete="SET NULL"), unique=True
    )
