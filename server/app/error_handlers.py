"""Gives every error response the body `{code, message}`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.errors import DomainError, ValidationFailedError
from app.schemas.base import ErrorResponse

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
}

# The app shows the message of an /auth error as it is, so typed fields have one for the user.
USER_MESSAGES = {
    "body.email": "Enter a valid email address.",
    "body.password": "Use 8 to 128 characters for your password.",
    "body.resetCode": "Enter the 8-digit code from the email.",
    "body.confirmationCode": "Enter the 8-digit code from the email.",
}


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def describe_validation_error(error: RequestValidationError) -> str:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])
    return USER_MESSAGES.get(location, f"{location}: {first_error['msg']}")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = describe_validation_error(error)
        return await handle_domain_error(request, ValidationFailedError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)
