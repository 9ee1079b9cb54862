"""The development entry point: `python -m dev.main` migrates, seeds and serves."""

import uvicorn
from fastapi import FastAPI

from app.main import create_app
from app.migrations import upgrade_database
from app.services.accounts.apple import create_apple_key_provider
from app.services.assistant.factory import create_assistant_model
from dev.demo.seed import DEMO_PASSWORD, seed_database
from dev.fake_mailer import PrintingMailer
from dev.routes import create_dev_router
from dev.settings import DevSettings


def create_dev_app(settings: DevSettings) -> FastAPI:
    upgrade_database(settings.database_url)

    mailer = PrintingMailer()
    app = create_app(
        settings, mailer, create_apple_key_provider(), create_assistant_model(settings)
    )
    app.include_router(create_dev_router(mailer))

    seed_database(app.state.database, settings)
    return app


def run_server() -> None:
    settings = DevSettings()
    app = create_dev_app(settings)

    print(f"Fictional demo account: maya@example.com, password {DEMO_PASSWORD}", flush=True)
    uvicorn.run(app, host=settings.host, port=settings.port, access_log=False)


if __name__ == "__main__":
    run_server()
