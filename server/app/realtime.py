"""The socket.io server, which tells a user's devices that their feed has changed."""

import asyncio
import re
from collections.abc import Iterable
from typing import Any
from uuid import UUID

import socketio
from starlette.types import ASGIApp

from app.database import Database
from app.errors import InvalidTokenError
from app.services.accounts.tokens import authenticate_token
from app.settings import Settings


class Realtime:
    """Its public methods may be called from any thread."""

    def __init__(self, *, settings: Settings, database: Database) -> None:
        self._settings = settings
        self._database = database
        self._loop: asyncio.AbstractEventLoop | None = None
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins=self._is_origin_allowed,
        )
        self._server.on("connect", self._handle_connect)
        self.asgi_app: ASGIApp = socketio.ASGIApp(self._server)

    def start(self) -> None:
        self._loop = asyncio.get_running_loop()

    def notify_users(self, user_ids: Iterable[UUID]) -> None:
        rooms = [str(user_id) for user_id in user_ids]
        if self._loop and rooms:
            emission = self._server.emit("feed_changed", to=rooms)
            asyncio.run_coroutine_threadsafe(emission, self._loop)

    def disconnect_sessions(self, session_ids: Iterable[UUID]) -> None:
        rooms = [str(session_id) for session_id in session_ids]
        if self._loop and rooms:
            asyncio.run_coroutine_threadsafe(self._disconnect_rooms(rooms), self._loop)

    async def _disconnect_rooms(self, rooms: list[str]) -> None:
        for socket_id, _ in list(self._server.manager.get_participants("/", rooms)):
            await self._server.disconnect(socket_id)

    def _is_origin_allowed(self, origin: str | None, environ: dict[str, Any]) -> bool:
        if origin is None:
            return True

        # React Native sends the server's own address as the origin.
        is_same_host = origin.partition("://")[2] == environ.get("HTTP_HOST")
        pattern = self._settings.allowed_origin_pattern
        return is_same_host or bool(pattern and re.fullmatch(pattern, origin))

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            identity = authenticate_token(
                self._database, settings=self._settings, access_token=token
            )
        except InvalidTokenError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error

        await self._server.enter_room(socket_id, str(identity.user_id))
        await self._server.enter_room(socket_id, str(identity.session_id))
