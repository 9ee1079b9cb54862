"""Calls the `/sync` endpoints directly, as FastAPI's dispatch takes longer than an empty poll."""

from collections.abc import Awaitable, Callable
from contextlib import suppress

from fastapi import Request, Response
from pydantic import BaseModel, TypeAdapter
from pydantic_core import from_json
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.dependencies import authenticate_request
from app.errors import DomainError, ValidationFailedError
from app.routers.sync import pull_records, push_changes, router
from app.schemas.sync import Cursor, PushRequest

Caller = Callable[[Request], Awaitable[BaseModel]]

CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(Cursor)


async def call_pull(request: Request) -> BaseModel:
    user_id = await authenticate_request(request)
    try:
        since = CURSOR_ADAPTER.validate_python(request.query_params.get("since"))
    except ValueError as error:
        raise ValidationFailedError from error
    return await pull_records(request, user_id, since)


async def call_push(request: Request) -> BaseModel:
    user_id = await authenticate_request(request)
    try:
        body = PushRequest.model_validate(from_json(await request.body()))
    except ValueError as error:
        raise ValidationFailedError from error
    return await push_changes(request, body, user_id)


CALLERS = {("GET", router.prefix): call_pull, ("POST", router.prefix): call_push}


class SyncDispatchMiddleware:
    """Passes a refused request on to the router, which reports the error or parses it after all.

    The router's JSON parser also accepts lone surrogates, for example.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        call_endpoint = CALLERS.get((scope.get("method", ""), scope.get("path", "")))
        if call_endpoint is None:
            await self.app(scope, receive, send)
            return

        with suppress(ClientDisconnect):
            await self._dispatch_request(call_endpoint, Request(scope, receive), send)

    async def _dispatch_request(self, call_endpoint: Caller, request: Request, send: Send) -> None:
        async def replay_body() -> Message:
            return {"type": "http.request", "body": await request.body()}

        try:
            result = await call_endpoint(request)
        except DomainError:
            await self.app(request.scope, replay_body, send)
        else:
            response = Response(result.model_dump_json(), media_type="application/json")
            await response(request.scope, request.receive, send)
