"""The schema of aggravations.toml and of the files in data/trades."""

from collections.abc import Iterable
from functools import cache
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, model_validator

from lintel.ai.catalog.language import DATA_DIRECTORY, read_toml, tokenize_text
from lintel.ai.schemas import CostRange, Priority, Title, Trade

GROUP_PREFIX = "@"
TERM_GROUPS: dict[str, list[str]] = read_toml(DATA_DIRECTORY / "term_groups.toml")


def _expand_terms(entries: Iterable[str]) -> frozenset[str]:
    return frozenset().union(*map(_expand_term, entries))


@cache
def _expand_term(entry: str) -> frozenset[str]:
    """Return the space-joined stems of `entry`, or of each member if it names a group."""
    if entry.startswith(GROUP_PREFIX):
        return _expand_terms(TERM_GROUPS[entry.removeprefix(GROUP_PREFIX)])
    return frozenset([" ".join(tokenize_text(entry))])


Terms = Annotated[frozenset[str], AfterValidator(_expand_terms)]


class Repair(CostRange):
    """A text describes a repair if it has one of `phrases`, or a component and a defect."""

    model_config = ConfigDict(extra="forbid")

    title: Title
    priority: Priority
    explanation: str
    assumption: str = ""
    """The scope that a per-job range covers. It completes "The range assumes ..."."""
    unit: str = ""
    """The item that a per-item range covers: a key of `units` in language.toml."""
    default_count: int = 1
    phrases: Terms = frozenset()
    components: Terms = frozenset()
    defects: Terms = frozenset()
    contexts: Terms = frozenset()
    """Terms that favor this repair over a similar one, and never match alone."""
    is_catch_all: bool = False
    """Whether `explanation` holds for any defect of `components`, so that none need be listed."""
    examples: tuple[str, ...] = ()
    """Ways in which an inspector might word the finding. They need not contain the terms."""

    @model_validator(mode="after")
    def validate_pricing_basis(self) -> Self:
        if bool(self.assumption) == bool(self.unit):
            raise ValueError(f"repair {self.title!r} needs exactly one of assumption and unit")
        return self


class Aggravation(BaseModel):
    """An entry of aggravations.toml, where the fields are described."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    priority: Priority
    cost_factor: int = 1
    explanation: str
    components: Terms
    defects: Terms


class TradeCatalog(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")

    trade: Trade
    professionals: Terms
    """The names under which an inspector recommends this trade."""
    sections: Terms
    """Terms of the report headings under which this trade's findings usually appear."""
    general_repair: Repair
    """The fallback for a text that describes none of `repairs`."""
    repairs: list[Repair]
