"""Calls the operator's model, and falls back to another model when that fails."""

import logging

import anyio
import httpx

from app.services.assistant.model import AssistantModel, AssistantReply, AssistantRequest
from app.services.assistant.remote.completions import parse_completion
from app.services.assistant.remote.prompt import build_messages
from app.services.assistant.remote.tools import list_tool_definitions
from app.settings import Settings

logger = logging.getLogger(__name__)

COMPLETIONS_PATH = "/chat/completions"
MAX_RESPONSE_BYTES = 1_000_000


class ChatCompletionsModel:
    def __init__(self, settings: Settings, *, fallback: AssistantModel) -> None:
        base_url = str(settings.assistant_model_url).rstrip("/").removesuffix(COMPLETIONS_PATH)
        api_key = settings.assistant_model_api_key

        self._url = base_url + COMPLETIONS_PATH
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._options = {"model": settings.assistant_model_name, "tools": list_tool_definitions()}
        self._timeout_seconds = settings.assistant_model_timeout_seconds
        self._ssl_context = httpx.create_ssl_context()
        self._fallback = fallback

    def generate_reply(self, request: AssistantRequest) -> AssistantReply:
        try:
            body = anyio.run(self._fetch_completion, build_messages(request))
            return parse_completion(body, request)
        except (httpx.HTTPError, TimeoutError, ValueError) as error:
            # Only the type is logged, because the error's text may quote the user's data.
            logger.warning("The assistant model failed with %s", type(error).__name__)
            return self._fallback.generate_reply(request)

    async def _fetch_completion(self, messages: list[dict[str, str]]) -> bytes:
        """Is asynchronous for `fail_after`: httpx's timeouts bound each read, not the request."""
        # With trust_env, a proxy variable would send the user's data through another host.
        client = httpx.AsyncClient(verify=self._ssl_context, trust_env=False, timeout=None)
        payload = self._options | {"messages": messages}

        with anyio.fail_after(self._timeout_seconds):
            async with (
                client,
                client.stream("POST", self._url, json=payload, headers=self._headers) as response,
            ):
                return await read_limited_body(response.raise_for_status())


async def read_limited_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise ValueError(f"the response exceeds MAX_RESPONSE_BYTES={MAX_RESPONSE_BYTES}")
    return bytes(body)
