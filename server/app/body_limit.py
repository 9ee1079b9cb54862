"""Refuses an oversized request body."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_handlers import build_error_response

MAX_BODY_BYTES = 10 * 1024 * 1024


class JsonBodyLimitMiddleware:
    """Applies Starlette's body limit and replaces its plain-text 413 with the JSON error."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.limited_app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET route reads a body.
        if scope.get("method") == "GET":
            await self.app(scope, receive, send)
            return

        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                response = build_error_response(413, "body_too_large", "The upload is too large.")
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.limited_app(scope, receive, send_or_replace)
