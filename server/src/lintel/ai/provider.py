"""The interface between the services and an analysis implementation."""

from collections.abc import Sequence
from typing import Protocol

from lintel.ai.schemas import AnalysisProvider, ChatMessage, FindingDraft, IdeaReply, MarketContext
from lintel.extraction.models import Page


class AiProviderError(Exception):
    """The provider gave no valid output, after its own retry."""


class AiProvider(Protocol):
    """Each method raises AiProviderError on failure."""

    @property
    def name(self) -> AnalysisProvider: ...

    async def analyze_report(self, pages: Sequence[Page]) -> list[FindingDraft]:
        """Return one draft for each distinct defect in `pages`."""

    async def explore_idea(self, messages: Sequence[ChatMessage]) -> IdeaReply:
        """Answer the last item of `messages`, which is the whole conversation, oldest first."""

    async def get_market_factor(self, context: MarketContext) -> float:
        """Return the unclamped ratio of the home's market price now to its price at purchase."""
