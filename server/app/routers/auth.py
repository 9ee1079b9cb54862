"""Routes that start, extend and end an auth session."""

from contextlib import suppress

from fastapi import APIRouter, BackgroundTasks

from app.dependencies import (
    AppleKeyProviderDependency,
    ClientRateLimit,
    DatabaseDependency,
    MailerDependency,
    RateLimiterDependency,
    RealtimeDependency,
    SettingsDependency,
)
from app.errors import InvalidTokenError
from app.models.user import User
from app.schemas.auth import (
    AppleSignInRequest,
    AuthResponse,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
)
from app.services.accounts import auth_sessions
from app.services.accounts.apple import verify_identity_token
from app.services.accounts.apple_accounts import resolve_apple_user
from app.services.accounts.apple_tokens import store_apple_token
from app.services.accounts.email_codes import issue_code
from app.services.accounts.passwords import hash_password, verify_credentials
from app.services.accounts.registration import register_user
from app.services.accounts.tokens import decode_session_id

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", dependencies=[ClientRateLimit])
def sign_up(
    body: SignUpRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    mailer: MailerDependency,
    rate_limiter: RateLimiterDependency,
    background_tasks: BackgroundTasks,
) -> AuthResponse:
    password_hash = hash_password(settings=settings, password=body.password)
    user = User(email=body.email, password_hash=password_hash, timezone=body.timezone)

    with database.begin_write() as session:
        register_user(session, settings=settings, user=user)
        rate_limiter.count_request(settings.mail_rate_limit, scope="confirmation", key=user.email)
        mail = issue_code(session, settings=settings, user=user, purpose="confirmation")
        response = auth_sessions.start_session(session, settings=settings, user_id=user.id)

    background_tasks.add_task(mailer.send, mail)
    return response


@router.post("/signin", dependencies=[ClientRateLimit])
def sign_in(
    body: SignInRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
) -> AuthResponse:
    rate_limiter.count_request(settings.sign_in_rate_limit, scope="signin", key=body.email)
    user = verify_credentials(database, settings=settings, email=body.email, password=body.password)

    with database.begin_write() as session:
        return auth_sessions.start_password_session(session, settings=settings, verified_user=user)


@router.post("/apple", dependencies=[ClientRateLimit])
def sign_in_with_apple(
    body: AppleSignInRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    key_provider: AppleKeyProviderDependency,
    realtime: RealtimeDependency,
    background_tasks: BackgroundTasks,
) -> AuthResponse:
    identity = verify_identity_token(
        key_provider=key_provider,
        bundle_id=settings.apple_bundle_id,
        token=body.identity_token,
        nonce=body.nonce,
    )

    with database.begin_write() as session:
        user, ended_session_ids = resolve_apple_user(
            session, settings=settings, identity=identity, request=body
        )
        response = auth_sessions.start_session(session, settings=settings, user_id=user.id)

    realtime.disconnect_sessions(ended_session_ids)
    if settings.has_apple_key and body.authorization_code:
        background_tasks.add_task(
            store_apple_token,
            database,
            settings=settings,
            user_id=user.id,
            authorization_code=body.authorization_code,
        )
    return response


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, database: DatabaseDependency, settings: SettingsDependency
) -> AuthResponse:
    with database.begin_write() as session:
        return auth_sessions.extend_session(
            session, settings=settings, refresh_token=body.refresh_token
        )


@router.post("/signout", status_code=204)
def sign_out(
    body: RefreshTokenRequest,
    database: DatabaseDependency,
    settings: SettingsDependency,
    realtime: RealtimeDependency,
) -> None:
    """Succeeds for an invalid token too, since such a token has no session left to end."""
    with suppress(InvalidTokenError):
        session_id = decode_session_id(settings=settings, kind="refresh", token=body.refresh_token)
        with database.begin_write() as session:
            auth_sessions.end_session(session, session_id=session_id)

        realtime.disconnect_sessions([session_id])
