"""What endpoints receive from FastAPI. All are `async`, which saves a thread switch each."""

from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from app.database import Database
from app.errors import InvalidTokenError
from app.realtime import Realtime
from app.services.accounts.apple import AppleKeyProvider
from app.services.accounts.tokens import authenticate_token
from app.services.mailer import Mailer
from app.services.rate_limiter import RateLimiter
from app.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_database(request: Request) -> Database:
    return cast(Database, request.app.state.database)


async def get_mailer(request: Request) -> Mailer:
    return cast(Mailer, request.app.state.mailer)


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


async def get_realtime(request: Request) -> Realtime:
    return cast(Realtime, request.app.state.realtime)


async def get_apple_key_provider(request: Request) -> AppleKeyProvider:
    return cast(AppleKeyProvider, request.app.state.apple_key_provider)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
MailerDependency = Annotated[Mailer, Depends(get_mailer)]
RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
RealtimeDependency = Annotated[Realtime, Depends(get_realtime)]
AppleKeyProviderDependency = Annotated[AppleKeyProvider, Depends(get_apple_key_provider)]


class UserAuthentication(HTTPBearer):
    """Extends the security scheme rather than depending on it, which saves a dependency."""

    async def __call__(self, request: HTTPConnection) -> UUID:  # type: ignore[override]
        scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        if scheme.lower() != "bearer":
            raise InvalidTokenError

        state = request.app.state
        identity = authenticate_token(state.database, settings=state.settings, access_token=token)
        return identity.user_id


authenticate_request = UserAuthentication(scheme_name="HTTPBearer")

CurrentUserId = Annotated[UUID, Depends(authenticate_request)]


async def count_client_request(
    request: Request, rate_limiter: RateLimiterDependency, settings: SettingsDependency
) -> None:
    client_address = request.client.host if request.client else "unknown"
    rate_limiter.count_request(settings.client_rate_limit, scope="client", key=client_address)


ClientRateLimit = Depends(count_client_request)
