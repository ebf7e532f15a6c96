import asyncio
from collections.abc import Sequence

from lintel.ai.rule_based.analysis.pipeline import extract_findings
from lintel.ai.rule_based.ideas.replies import create_reply
from lintel.ai.schemas import AnalysisProvider, ChatMessage, FindingDraft, IdeaReply, MarketContext
from lintel.extraction.models import Page


class RuleBasedProvider:
    """The default AiProvider. It needs no model and makes no network request."""

    name = AnalysisProvider.RULE_BASED

    async def analyze_report(self, pages: Sequence[Page]) -> list[FindingDraft]:
        return await asyncio.to_thread(extract_findings, list(pages))

    async def explore_idea(self, messages: Sequence[ChatMessage]) -> IdeaReply:
        return await asyncio.to_thread(create_reply, messages)

    async def get_market_factor(self, context: MarketContext) -> float:
        return context.index_ratio
