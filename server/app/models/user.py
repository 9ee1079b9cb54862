from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, SyncedRecord


class User(SyncedRecord, Base):
    __tablename__ = "user"

    email: Mapped[str] = mapped_column(unique=True)
    email_confirmed_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    avatar_url: Mapped[str | None]

    display_name: Mapped[str] = mapped_column(default="")
    water_goal_ml: Mapped[int] = mapped_column(default=2000)
    water_reminder_min: Mapped[int] = mapped_column(default=120)
    focus_min: Mapped[int] = mapped_column(default=25)
    wake_hour: Mapped[int] = mapped_column(default=7)
    sleep_hour: Mapped[int] = mapped_column(default=23)
    timezone: Mapped[str]
    onboarded_at: Mapped[datetime | None]

    # Follows REQUIRE_EMAIL_CONFIRMATION, which the server applies again at each start.
    needs_email_confirmation: Mapped[bool] = mapped_column(default=False)
