"""Random, expiring, single-use codes that prove control of an email address."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from app.instants import get_current_instant
from app.models.email_code import CodePurpose, EmailCode
from app.models.user import User
from app.services.mailer import Mail
from app.settings import Settings

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30
MAX_FAILED_ATTEMPTS = 5

SUBJECTS: dict[CodePurpose, str] = {
    "confirmation": "Confirm your email for Daytile",
    "reset": "Reset your Daytile password",
}
INSTRUCTIONS: dict[CodePurpose, str] = {
    "confirmation": "Enter this code under Teams in Daytile to confirm your email:",
    "reset": "Enter this code in Daytile to choose a new password:",
}


def hash_code(*, settings: Settings, code: str) -> str:
    # An unkeyed hash of so short a code could be reversed from a copy of the database.
    secret = settings.jwt_secret.get_secret_value()
    return hmac.new(secret.encode(), f"email-code:{code}".encode(), "sha256").hexdigest()


def build_code_mail(*, email: str, purpose: CodePurpose, code: str) -> Mail:
    body = (
        f"{INSTRUCTIONS[purpose]}\n\n{code}\n\n"
        f"It works once, within {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email."
    )
    return Mail(to=email, subject=SUBJECTS[purpose], body=body)


def issue_code(session: Session, *, settings: Settings, user: User, purpose: CodePurpose) -> Mail:
    """Replaces the user's code for `purpose` and returns the mail to send after the commit."""
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_LENGTH))
    session.merge(
        EmailCode(
            user_id=user.id,
            purpose=purpose,
            code_hash=hash_code(settings=settings, code=code),
            expires_at=get_current_instant() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            failed_attempt_count=0,
        )
    )
    return build_code_mail(email=user.email, purpose=purpose, code=code)


def redeem_code(
    session: Session, *, settings: Settings, user: User, purpose: CodePurpose, code: str
) -> bool:
    """Returns whether `code` is valid. The caller must commit either way, to count a failure."""
    stored = session.get(EmailCode, (user.id, purpose))
    if stored is None or stored.expires_at <= get_current_instant():
        return False

    is_match = hmac.compare_digest(stored.code_hash, hash_code(settings=settings, code=code))
    if not is_match:
        stored.failed_attempt_count += 1
    if is_match or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        session.delete(stored)
    return is_match


def purge_expired_codes(session: Session, *, now: datetime) -> None:
    session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
