"""The route class of `/sync`. FastAPI's generic handler takes longer than an empty poll does."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError
from starlette.requests import ClientDisconnect

from app.dependencies import authenticate_request
from app.errors import ValidationFailedError
from app.schemas.sync import PullRequest, PushRequest


async def read_json_body(request: Request) -> Any:
    try:
        return await request.json()
    except (ValueError, RecursionError, ClientDisconnect) as error:
        raise ValidationFailedError("body: not a complete JSON document") from error


async def parse_request(request: Request) -> BaseModel:
    try:
        if request.method == "POST":
            return PushRequest.model_validate(await read_json_body(request))
        return PullRequest.model_validate(dict(request.query_params))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error


class SyncRoute(APIRoute):
    """Calls `endpoint(request, user_id, parsed_request)`, and runs no other dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        async def handle_request(request: Request) -> Response:
            user_id = await authenticate_request(request)
            result = await self.endpoint(request, user_id, await parse_request(request))
            return Response(result.model_dump_json(), media_type="application/json")

        return handle_request
