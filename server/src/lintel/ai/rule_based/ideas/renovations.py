"""The schema of the files in data/, and their contents.

A term lists parts that must all occur, joined by "+". A part lists alternatives, joined by "|".
In a renovation's term, the last part names the thing that is worked on: "paint|stain + deck".
"""

from functools import cache
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, TypeAdapter

from lintel.ai.rule_based.ideas.text import DATA_DIRECTORY, DataModel, read_data_file


class SizeQuestion(DataModel):
    text: str
    unit: str
    plural_unit: str | None = None
    """Set if the size is a count of items."""
    answers: tuple[str, str, str]
    """Suggested replies, from small to large."""
    typical: float
    limits: tuple[float, float]
    """The sizes for which the prices hold. They also tell a fence's height from its length."""
    description: str = "{size}"
    equivalents: dict[str, float] = Field(default_factory=dict)
    """Other things that an owner may count, with the size of one."""
    default_noun: str | None = None
    """The key of `equivalents` that a bare number counts."""
    depth_feet: float | None = None
    """Converts a length to an area, for a surface of standard depth."""
    is_perimeter: bool = False
    """Whether two dimensions give the length around them."""
    adds_dimensions: bool = False
    """Whether "15x20 and 12x12" are parts of one area."""
    accepts_home_area: bool = False
    conflicting_terms: list[str] = Field(default_factory=list)
    """Terms that show the question to be the wrong one, as "shed" does for the home's area."""


class Option(DataModel):
    label: str
    description: str
    cost_factor: float = 1
    terms: list[str] = Field(default_factory=list)
    answer_terms: list[str] = Field(default_factory=list)
    """Terms such as "yes", which select this option only in direct answer to its question."""


class ChoiceQuestion(DataModel):
    text: str
    options: list[Option]
    """The first is assumed if the owner is not sure."""


class Intents(DataModel):
    danger: list[str]
    defect: list[str]
    renewal: list[str]
    replacement: list[str]
    topic_change: list[str]
    extent: list[str]
    single_item: list[str]
    uncertainty: list[str]
    resize: list[str]
    lowest_cost: list[str]
    comparison: list[str]
    permit: list[str]
    duration: list[str]
    self_installation: list[str]
    resale: list[str]
    inclusion: list[str]
    cancellation: list[str]
    thanks: list[str]
    greeting: list[str]


class Goal(DataModel):
    terms: list[str]
    titles: list[str]


GOALS = TypeAdapter(list[Goal]).validate_python(read_data_file("goals.toml")["goals"])
INTENTS = Intents.model_validate(read_data_file("intents.toml"))
SIZES = TypeAdapter(dict[str, SizeQuestion]).validate_python(read_data_file("sizes.toml"))
CHOICES = TypeAdapter(dict[str, ChoiceQuestion]).validate_python(read_data_file("choices.toml"))


class PricedApproach(DataModel):
    """Costs are low and high national estimates for installed work, in 2026 US dollars."""

    title: str
    terms: list[str]
    base_cost: tuple[float, float] = (0, 0)
    unit_cost: tuple[float, float] = (0, 0)
    pro: str
    con: str


class Renovation(DataModel):
    title: str
    subject: str
    """Completes "Let's price ..."."""
    terms: list[str]
    includes: str
    """Completes "The prices include ..."."""
    excludes: str
    """Completes "They don't include ..."."""
    plural_nouns: list[str] = Field(default_factory=list)
    """A count of one of these multiplies the whole price. The first is shown to the owner."""
    size: Annotated[SizeQuestion | None, BeforeValidator(lambda name: SIZES[name])] = None
    choice: Annotated[ChoiceQuestion | None, BeforeValidator(lambda name: CHOICES[name])] = None
    duration: str
    permit: Literal["usually", "sometimes", "rarely"]
    approaches: list[PricedApproach] = Field(min_length=2, max_length=3)

    @property
    def detail_terms(self) -> list[str]:
        """The terms that select one of its approaches or options."""
        options = self.choice.options if self.choice else []
        approach_terms = [term for approach in self.approaches for term in approach.terms]
        return approach_terms + [term for option in options for term in option.terms]


@cache
def load_renovations() -> list[Renovation]:
    return [
        Renovation.model_validate(entry)
        for path in sorted(DATA_DIRECTORY.glob("renovations/*.toml"))
        for entry in read_data_file(path)["renovations"]
    ]
