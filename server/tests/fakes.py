import asyncio

from lintel.ai.schemas import AnalysisProvider, Approach, FindingDraft, IdeaReply, Proposal
from lintel.core.task_queue import TaskQueue
from lintel.tasks import QUEUED_TASKS

FAUCET_DRAFT = FindingDraft(
    title="Dripping faucet",
    explanation="A worn cartridge wastes water.",
    priority="minor",
    trade="Plumber",
    location="Kitchen",
    cost_low=100,
    cost_high=250,
    evidence_quote="The kitchen faucet drips at the spout.",
    evidence_page=1,
)
WIRING_DRAFT = FindingDraft(
    title="Exposed wiring",
    explanation="A bare splice can shock someone or start a fire.",
    priority="safety",
    trade="Electrician",
    location="Attic",
    cost_low=150,
    cost_high=400,
    evidence_quote="An open splice hangs beside the attic hatch.",
    evidence_page=2,
)
DECK_REPLY = IdeaReply(
    reply="Here are two ways to build it.",
    proposal=Proposal(
        title="Build a deck",
        scope="A 12 by 16 ft deck.",
        approaches=[
            Approach(
                title="Wood", pros=["Cheaper"], cons=["Upkeep"], cost_low=5000, cost_high=8000
            ),
            Approach(
                title="Composite", pros=["Lasts"], cons=["Price"], cost_low=9000, cost_high=14000
            ),
        ],
        cost_low=5000,
        cost_high=14000,
    ),
)


class FakeAiProvider:
    """Returns its attributes, which a test may replace, or raises `error` if that is set."""

    name = AnalysisProvider.RULE_BASED

    def __init__(self):
        self.drafts = [FAUCET_DRAFT, WIRING_DRAFT]
        self.idea_reply = DECK_REPLY
        self.market_factor = 1.2
        self.error = None
        # A test clears `can_finish` to hold an analysis after it has set `has_started`.
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()
        self.can_finish.set()

    async def analyze_report(self, pages):
        self.has_started.set()
        await self.can_finish.wait()
        return self._get_result(self.drafts)

    async def explore_idea(self, messages):
        return self._get_result(self.idea_reply)

    async def get_market_factor(self, context):
        return self._get_result(self.market_factor)

    def _get_result(self, result):
        if self.error:
            raise self.error
        return result


class FakeTaskQueue(TaskQueue):
    """Holds `(name, arguments)` pairs until a test runs them."""

    def __init__(self):
        self.tasks = []

    async def enqueue(self, name, /, **arguments):
        self.tasks.append((name, arguments))

    async def run_next_task(self, context):
        name, arguments = self.tasks.pop(0)
        await QUEUED_TASKS[name](context, **arguments)

    async def run_tasks(self, context):
        while self.tasks:
            await self.run_next_task(context)
