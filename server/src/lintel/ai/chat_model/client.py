"""A client for the OpenAI-compatible Chat Completions protocol, with validated output."""

import asyncio
import json
from collections.abc import Sequence
from http import HTTPStatus
from typing import Literal, TypedDict, TypeVar

import httpx
from pydantic import BaseModel, Field, ValidationError
from tenacity import AsyncRetrying, retry_if_exception_type, stop_after_attempt, wait_exception

from lintel.ai.chat_model.output_schema import JsonSchema, build_output_schema
from lintel.ai.provider import AiProviderError

MAX_ATTEMPT_COUNT = 2
MAX_OUTPUT_TOKENS = 1500
BUSY_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE)
DEFAULT_RETRY_DELAY_SECONDS = 1
MAX_RETRY_DELAY_SECONDS = 30

ModelT = TypeVar("ModelT", bound=BaseModel)


class PromptMessage(TypedDict):
    role: Literal["user", "assistant"]
    content: str


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class CompletionError(AiProviderError):
    """A request failed, or its output was invalid."""

    def __init__(self, message: str, *, retry_delay_seconds: int = 0) -> None:
        super().__init__(message)
        self.retry_delay_seconds = retry_delay_seconds


class TruncatedOutputError(AiProviderError):
    """The output reached the token limit before it was complete."""


class ChatClient:
    """Keeps no connection between requests, so that one instance serves any event loop."""

    def __init__(
        self, *, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._base_url = base_url
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()

    async def generate_output(
        self,
        output_type: type[ModelT],
        *,
        instructions: str,
        messages: Sequence[PromptMessage],
        should_retry_truncation: bool = True,
    ) -> ModelT:
        """Return the model's answer as `output_type`. A failed attempt is retried once."""
        body = self._build_body(instructions, messages, build_output_schema(output_type))
        retried_type = AiProviderError if should_retry_truncation else CompletionError
        retrying = AsyncRetrying(
            retry=retry_if_exception_type(retried_type),
            stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
            wait=wait_exception(_get_error_delay),
            reraise=True,
        )
        return await retrying(self._request_output, body, output_type)

    def _build_body(
        self, instructions: str, messages: Sequence[PromptMessage], schema: JsonSchema
    ) -> dict[str, object]:
        # The prompt repeats the schema, because not every server shows it to the model.
        system_prompt = (
            f"{instructions}\nAnswer only with JSON of this schema:\n{json.dumps(schema)}"
        )
        return {
            "model": self._model,
            "messages": [{"role": "system", "content": system_prompt}, *messages],
            "max_tokens": MAX_OUTPUT_TOKENS,
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "output", "strict": True, "schema": schema},
            },
        }

    async def _request_output(self, body: dict[str, object], output_type: type[ModelT]) -> ModelT:
        response = await self._send_request(body)
        if not response.is_success:
            raise CompletionError(
                f"Model server answered with status={response.status_code}",
                retry_delay_seconds=get_retry_delay(response),
            )
        choice = _parse_json(Completion, response.text).choices[0]
        if choice.message.refusal:
            raise CompletionError("Model refused the request")
        if choice.finish_reason == "length":
            raise TruncatedOutputError(f"Output was truncated at max_tokens={MAX_OUTPUT_TOKENS}")
        return _parse_json(output_type, choice.message.content or "")

    async def _send_request(self, body: dict[str, object]) -> httpx.Response:
        client = httpx.AsyncClient(
            base_url=self._base_url, timeout=self._timeout_seconds, verify=self._ssl_context
        )
        try:
            # httpx's timeout restarts with each read, so it does not limit the whole request.
            async with client, asyncio.timeout(self._timeout_seconds):
                return await client.post("chat/completions", json=body, headers=self._headers)
        except (TimeoutError, httpx.TimeoutException) as error:
            message = f"Model server did not answer within timeout_seconds={self._timeout_seconds}"
            raise CompletionError(message) from error
        except httpx.HTTPError as error:
            raise CompletionError(f"Model request failed with {type(error).__name__}") from error


def get_retry_delay(response: httpx.Response) -> int:
    """Return the seconds to wait before repeating the request that got `response`."""
    if response.status_code not in BUSY_STATUSES:
        return 0
    retry_after = response.headers.get("Retry-After", "")
    if not retry_after.isdecimal():
        return DEFAULT_RETRY_DELAY_SECONDS
    return min(int(retry_after), MAX_RETRY_DELAY_SECONDS)


def _get_error_delay(error: BaseException) -> float:
    return error.retry_delay_seconds if isinstance(error, CompletionError) else 0


def _parse_json(model_type: type[ModelT], text: str) -> ModelT:
    try:
        return model_type.model_validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        # The ValidationError is not chained: it quotes report text, which must stay out of logs.
        message = f"Invalid {model_type.__name__} at location={detail['loc']}: {detail['msg']}"
        raise CompletionError(message) from None
