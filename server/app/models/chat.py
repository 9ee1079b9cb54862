from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PulledRecord


class ChatMessage(PulledRecord, Base):
    """The JSON columns hold their values in wire form."""

    __tablename__ = "chat_message"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("user.id", ondelete="CASCADE"))
    role: Mapped[str]
    text: Mapped[str]
    actions: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    link: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    suggestions: Mapped[list[str]] = mapped_column(JSON, default=list)

    # The task updates among which this reply asks the user to choose. Devices do not pull them.
    choices: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)


class AiUsage(Base):
    __tablename__ = "ai_usage"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    message_count: Mapped[int]
