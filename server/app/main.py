"""Builds the application from the services that an entry point supplies."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.body_limit import JsonBodyLimitMiddleware
from app.database import Database
from app.error_handlers import ERROR_RESPONSES, register_error_handlers
from app.jobs import run_scheduler
from app.realtime import Realtime
from app.routers import account, ai, auth, avatars, billing, email_codes, health, sync, teams
from app.services.accounts.apple import AppleKeyProvider
from app.services.accounts.registration import apply_confirmation_setting
from app.services.assistant.model import AssistantModel
from app.services.mailer import Mailer
from app.services.rate_limiter import RateLimiter
from app.settings import Settings

# Routes are matched in this order, so the most frequent come first.
ROUTERS = [
    sync.router,
    health.router,
    auth.router,
    email_codes.router,
    account.router,
    avatars.router,
    billing.router,
    teams.router,
    ai.router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    database, settings = app.state.database, app.state.settings
    with database.begin_write() as session:
        apply_confirmation_setting(session, settings=settings)

    app.state.realtime.start()
    with closing(database), run_scheduler(database=database, settings=settings):
        yield


def create_api() -> FastAPI:
    """Returns the routes and error handlers without services, which is all that OpenAPI needs."""
    # The documentation pages are off because they load scripts from a third party.
    app = FastAPI(
        title="Daytile",
        version="1.0.0",
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    app.add_middleware(JsonBodyLimitMiddleware)

    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    settings: Settings,
    mailer: Mailer,
    apple_key_provider: AppleKeyProvider,
    assistant_model: AssistantModel,
) -> FastAPI:
    database = Database(settings.database_url)
    realtime = Realtime(settings=settings, database=database)
    database.feed_listener = realtime.notify_users

    app = create_api()
    app.state.settings = settings
    app.state.database = database
    app.state.realtime = realtime
    app.state.rate_limiter = RateLimiter()
    app.state.mailer = mailer
    app.state.apple_key_provider = apple_key_provider
    app.state.assistant_model = assistant_model
    app.mount("/socket.io", realtime.asgi_app)

    if settings.allowed_origin_pattern:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.allowed_origin_pattern,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app
