from collections.abc import Sequence

from pydantic import Field

from lintel.ai.chat_model.client import ChatClient, PromptMessage
from lintel.ai.chat_model.prompts import IDEA_INSTRUCTIONS, MARKET_INSTRUCTIONS
from lintel.ai.chat_model.report_analysis import analyze_pages
from lintel.ai.schemas import (
    AiSchema,
    AnalysisProvider,
    ChatMessage,
    FindingDraft,
    IdeaReply,
    MarketContext,
)
from lintel.extraction.models import Page

# With the prompt and the output, this many characters fit a context of 4,096 tokens.
MAX_HISTORY_LENGTH = 6000


class MarketOutput(AiSchema):
    market_factor: float = Field(gt=0, allow_inf_nan=False)


class ChatModelProvider:
    """The AiProvider for a model server of the operator's choice."""

    name = AnalysisProvider.CHAT_MODEL

    def __init__(self, client: ChatClient) -> None:
        self._client = client

    async def analyze_report(self, pages: Sequence[Page]) -> list[FindingDraft]:
        return await analyze_pages(self._client, pages)

    async def explore_idea(self, messages: Sequence[ChatMessage]) -> IdeaReply:
        history = _trim_history([_convert_message(message) for message in messages])
        return await self._client.generate_output(
            IdeaReply, instructions=IDEA_INSTRUCTIONS, messages=history
        )

    async def get_market_factor(self, context: MarketContext) -> float:
        output = await self._client.generate_output(
            MarketOutput,
            instructions=MARKET_INSTRUCTIONS,
            messages=[{"role": "user", "content": context.model_dump_json(by_alias=True)}],
        )
        return output.market_factor


def _convert_message(message: ChatMessage) -> PromptMessage:
    if message.role == "user":
        return {"role": "user", "content": message.text}
    # Earlier answers take the output format, which a model would otherwise drift away from.
    reply = IdeaReply(reply=message.text, proposal=message.proposal)
    return {"role": "assistant", "content": reply.model_dump_json(by_alias=True)}


def _trim_history(messages: Sequence[PromptMessage]) -> list[PromptMessage]:
    """Drop the oldest messages after the first, in pairs so that the roles still alternate."""
    history = list(messages)
    while len(history) > 3 and sum(len(item["content"]) for item in history) > MAX_HISTORY_LENGTH:
        del history[1:3]
    return history
