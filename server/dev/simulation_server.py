"""The dev server on a clock that each request sets, for the sync simulation."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime

import time_machine
import uvicorn
from fastapi import Request, Response

from dev.main import create_dev_app
from dev.settings import DevSettings

TIME_HEADER = "X-Simulated-Time"


def run_server() -> None:
    settings = DevSettings()
    app = create_dev_app(settings)

    with time_machine.travel(datetime.now(UTC), tick=False) as clock:

        @app.middleware("http")
        async def set_clock(
            request: Request, call_next: Callable[[Request], Awaitable[Response]]
        ) -> Response:
            if TIME_HEADER in request.headers:
                clock.move_to(datetime.fromisoformat(request.headers[TIME_HEADER]))
            return await call_next(request)

        uvicorn.run(app, host=settings.host, port=settings.port, access_log=False)


if __name__ == "__main__":
    run_server()
