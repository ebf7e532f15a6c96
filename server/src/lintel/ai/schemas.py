"""Inputs and outputs of an AiProvider. The output of every provider is validated against these."""

from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, model_validator
from pydantic.alias_generators import to_camel

MAX_TITLE_LENGTH = 120
MAX_COST = 100_000_000

# PostgreSQL cannot store NUL, so output that contains it is invalid.
NonEmptyText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]+$")]
Title = Annotated[NonEmptyText, StringConstraints(max_length=MAX_TITLE_LENGTH)]
Cost = Annotated[int, Field(ge=0, le=MAX_COST)]


class Priority(StrEnum):
    """Members are declared in descending order of urgency."""

    SAFETY = "safety"
    MAJOR = "major"
    MODERATE = "moderate"
    MINOR = "minor"
    MONITOR = "monitor"


HIGH_PRIORITIES = (Priority.SAFETY, Priority.MAJOR)


class Trade(StrEnum):
    ELECTRICIAN = "Electrician"
    PLUMBER = "Plumber"
    HVAC_TECHNICIAN = "HVAC technician"
    ROOFER = "Roofer"
    GUTTER_CONTRACTOR = "Gutter contractor"
    CHIMNEY_SPECIALIST = "Chimney specialist"
    FOUNDATION_SPECIALIST = "Foundation specialist"
    MASON = "Mason"
    CARPENTER = "Carpenter"
    SIDING_CONTRACTOR = "Siding contractor"
    WINDOW_AND_DOOR_CONTRACTOR = "Window and door contractor"
    GARAGE_DOOR_TECHNICIAN = "Garage door technician"
    PAINTER = "Painter"
    FLOORING_CONTRACTOR = "Flooring contractor"
    INSULATION_CONTRACTOR = "Insulation contractor"
    LANDSCAPER = "Landscaper"
    PEST_CONTROL = "Pest control"
    ENVIRONMENTAL_SPECIALIST = "Environmental specialist"
    APPLIANCE_TECHNICIAN = "Appliance technician"
    POOL_TECHNICIAN = "Pool technician"
    HANDYMAN = "Handyman"
    GENERAL_CONTRACTOR = "General contractor"


class AnalysisProvider(StrEnum):
    RULE_BASED = "rule_based"
    CHAT_MODEL = "chat_model"


class AiSchema(BaseModel):
    """Accepts snake_case and camelCase, so that an API response can embed a subclass."""

    model_config = ConfigDict(
        frozen=True,
        alias_generator=to_camel,
        validate_by_name=True,
        # The input holds report text, which must stay out of logs.
        hide_input_in_errors=True,
    )


class CostRange(AiSchema):
    """A range in whole US dollars."""

    cost_low: Cost
    cost_high: Cost

    @model_validator(mode="after")
    def validate_cost_order(self) -> Self:
        if self.cost_low > self.cost_high:
            raise ValueError(f"cost_low={self.cost_low} exceeds cost_high={self.cost_high}")
        return self


class FindingDraft(CostRange):
    """A finding before the evidence check. `evidence_page` is a 1-based PDF page number."""

    title: Title
    explanation: NonEmptyText
    priority: Priority
    trade: Trade
    location: Title | None
    evidence_quote: NonEmptyText
    evidence_page: int = Field(ge=1)


class Approach(CostRange):
    title: Title
    pros: list[NonEmptyText]
    cons: list[NonEmptyText]


class Proposal(CostRange):
    title: Title
    scope: NonEmptyText
    approaches: list[Approach] = Field(min_length=2, max_length=3)


class ChatMessage(AiSchema):
    role: Literal["user", "assistant"]
    text: str
    # Set on the assistant's latest message, so that a model can refine what it proposed.
    proposal: Proposal | None = None


class IdeaReply(AiSchema):
    reply: NonEmptyText
    suggested_replies: list[NonEmptyText] = []
    # Names the project if the idea is saved without a proposal.
    idea_title: Title | None = None
    proposal: Proposal | None = None


class MarketContext(AiSchema):
    """All that a provider learns of a home. The street address is omitted on purpose."""

    state: str | None
    zip_code: str | None
    years_since_purchase: float
    index_ratio: float
