"""Routes that mail or redeem a code: password reset and email confirmation."""

from fastapi import APIRouter, BackgroundTasks

from app.dependencies import (
    ClientRateLimit,
    CurrentUserId,
    DatabaseDependency,
    MailerDependency,
    RateLimiterDependency,
    RealtimeDependency,
    SettingsDependency,
)
from app.repositories.users import find_user_by_email, get_signed_in_user
from app.schemas.auth import (
    AuthResponse,
    ConfirmEmailRequest,
    ForgotPasswordRequest,
    ResetPasswordRequest,
)
from app.schemas.users import UserRecord
from app.services.accounts import registration
from app.services.accounts.auth_sessions import start_session
from app.services.accounts.email_codes import issue_code, redeem_code
from app.services.accounts.errors import InvalidCodeError
from app.services.accounts.password_reset import replace_password, send_reset_code
from app.services.accounts.passwords import hash_password

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[ClientRateLimit])


@router.post("/forgot", status_code=204)
def request_password_reset(
    body: ForgotPasswordRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    mailer: MailerDependency,
    rate_limiter: RateLimiterDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """Responds before it looks for the account, so the response cannot reveal one."""
    rate_limiter.count_request(settings.mail_rate_limit, scope="reset", key=body.email)
    background_tasks.add_task(
        send_reset_code, database, settings=settings, mailer=mailer, email=body.email
    )


@router.post("/reset")
def reset_password(
    body: ResetPasswordRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    realtime: RealtimeDependency,
) -> AuthResponse:
    password_hash = hash_password(settings=settings, password=body.password)
    response = None

    with database.begin_write() as session:
        user = find_user_by_email(session, body.email)
        if user and redeem_code(
            session, settings=settings, user=user, purpose="reset", code=body.reset_code
        ):
            ended_session_ids = replace_password(session, user=user, password_hash=password_hash)
            response = start_session(session, settings=settings, user_id=user.id)

    # Raised after the commit, which counts the failed attempt.
    if response is None:
        raise InvalidCodeError

    realtime.disconnect_sessions(ended_session_ids)
    return response


@router.post("/confirm-email")
def confirm_email(
    body: ConfirmEmailRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    user_id: CurrentUserId,
) -> UserRecord:
    """Succeeds with any code once the address is confirmed, so it is safe to repeat."""
    with database.begin_write() as session:
        user = get_signed_in_user(session, user_id)
        code = body.confirmation_code
        if redeem_code(session, settings=settings, user=user, purpose="confirmation", code=code):
            registration.confirm_email(session, user=user)

    # Raised after the commit, which counts the failed attempt.
    if user.email_confirmed_at is None:
        raise InvalidCodeError
    return UserRecord.model_validate(user)


@router.post("/resend-confirmation", status_code=204)
def resend_confirmation(
    database: DatabaseDependency,
    settings: SettingsDependency,
    mailer: MailerDependency,
    rate_limiter: RateLimiterDependency,
    user_id: CurrentUserId,
    background_tasks: BackgroundTasks,
) -> None:
    with database.begin_write() as session:
        user = get_signed_in_user(session, user_id)
        if user.email_confirmed_at:
            return

        rate_limiter.count_request(settings.mail_rate_limit, scope="confirmation", key=user.email)
        mail = issue_code(session, settings=settings, user=user, purpose="confirmation")

    background_tasks.add_task(mailer.send, mail)
