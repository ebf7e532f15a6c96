"""What is known of a renovation so far, and how a message adds to it."""

from dataclasses import dataclass, replace

from lintel.ai.rule_based.ideas.budgets import parse_budget
from lintel.ai.rule_based.ideas.message import Message, Role
from lintel.ai.rule_based.ideas.renovations import (
    INTENTS,
    ChoiceQuestion,
    Option,
    PricedApproach,
    Renovation,
    SizeQuestion,
)
from lintel.ai.rule_based.ideas.sizes import add_implied_unit, parse_size
from lintel.ai.rule_based.ideas.text import normalize_text


@dataclass(frozen=True)
class Plan:
    renovation: Renovation
    size: float | None = None
    option: Option | None = None
    preferred_approach: PricedApproach | None = None
    budget: int | None = None
    is_size_assumed: bool = False
    is_option_assumed: bool = False

    @property
    def open_question(self) -> SizeQuestion | ChoiceQuestion | None:
        if self.renovation.size and self.size is None:
            return self.renovation.size
        return self.renovation.choice if self.option is None else None


def update_plan(plan: Plan, message: Message, *, is_first_message: bool) -> Plan:
    asked_question = None if is_first_message else plan.open_question
    size_question, choice_question = plan.renovation.size, plan.renovation.choice
    if choice_question:
        plan = _update_option(plan, message, choice_question, asked_question is choice_question)
    if size_question:
        accepts_bare_number = not is_first_message and not isinstance(
            asked_question, ChoiceQuestion
        )
        plan = _update_size(plan, message, size_question, accepts_bare_number)
        if plan.size is None and asked_question is size_question:
            plan = _assume_size(plan, message, size_question)
    return replace(
        plan,
        preferred_approach=_find_approach(plan.renovation, message) or plan.preferred_approach,
        budget=parse_budget(message.normalized_text) or plan.budget,
    )


def _update_size(
    plan: Plan, message: Message, question: SizeQuestion, accepts_bare_number: bool
) -> Plan:
    text = message.normalized_text
    # Once there is a size, "the vinyl one" is no count.
    is_pronoun = plan.size is not None and "one" in message.text.lower().strip(".!?").split()
    if accepts_bare_number and not is_pronoun:
        text = add_implied_unit(text, question)
    if size := parse_size(text, question):
        return replace(plan, size=size, is_size_assumed=False)
    if accepts_bare_number and message.has_mention(INTENTS.resize):
        return replace(plan, size=None)
    return plan


def _assume_size(plan: Plan, message: Message, question: SizeQuestion) -> Plan:
    for word, answer in zip(("small", "medium", "large"), question.answers, strict=True):
        if any(token.word == word and token.role > Role.NEGATED for token in message.tokens):
            size = parse_size(normalize_text(answer), question)
            return replace(plan, size=size, is_size_assumed=True)
    if message.has_mention(INTENTS.uncertainty):
        return replace(plan, size=question.typical, is_size_assumed=True)
    return plan


def _update_option(plan: Plan, message: Message, question: ChoiceQuestion, was_asked: bool) -> Plan:
    if was_asked and message.has_mention(INTENTS.uncertainty):
        return replace(plan, option=question.options[0], is_option_assumed=True)

    def score_option(option: Option) -> tuple[int, int, int]:
        # The longest mention wins, so that "not load bearing" outranks "load bearing".
        return (
            was_asked and message.text == option.label,
            _measure_longest_mention(message, option.terms),
            _measure_longest_mention(message, option.answer_terms if was_asked else []),
        )

    option = max(question.options, key=score_option)
    return (
        replace(plan, option=option, is_option_assumed=False) if any(score_option(option)) else plan
    )


def _measure_longest_mention(message: Message, terms: list[str]) -> int:
    return max(map(len, message.find_mentions(terms)), default=0)


def _find_approach(renovation: Renovation, message: Message) -> PricedApproach | None:
    """Return the approach that the message names last, as in "replace the carpet with oak"."""
    mentions = [
        (indexes[-1], len(indexes), approach)
        for approach in renovation.approaches
        for indexes in message.find_mentions([approach.title, *approach.terms])
        if message.tokens[indexes[0]].role >= Role.NEUTRAL
    ]
    if not mentions or message.text == renovation.title:
        return None
    return max(mentions, key=lambda mention: mention[:2])[-1]
