"""What is known of a renovation so far, and how a message adds to it."""

from dataclasses import dataclass, replace

from lintel.ai.rule_based.ideas.budgets import parse_budget
from lintel.ai.rule_based.ideas.counts import parse_quantity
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
    quantity: int = 1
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
        plan = _update_option(
            plan, message, choice_question, was_asked=asked_question is choice_question
        )
    has_answered_choice = isinstance(asked_question, ChoiceQuestion) and plan.option is not None
    if size_question and is_first_message:
        plan = replace(plan, size=parse_size(message.normalized_text, size_question) or plan.size)
    elif size_question and not has_answered_choice:
        plan = _update_size(plan, message, size_question)
    return replace(
        plan,
        quantity=_find_quantity(plan, message),
        preferred_approach=_find_approach(plan.renovation, message) or plan.preferred_approach,
        budget=parse_budget(message.normalized_text) or plan.budget,
    )


def _find_quantity(plan: Plan, message: Message) -> int:
    if message.has_mention(INTENTS.single_item):
        return 1
    return parse_quantity(message.normalized_text, plan.renovation.plural_nouns) or plan.quantity


def _update_size(plan: Plan, message: Message, question: SizeQuestion) -> Plan:
    size = parse_size(add_implied_unit(message.normalized_text, question), question)
    if size and (plan.size is None or _has_explicit_size(message)):
        return replace(plan, size=size, is_size_assumed=False)
    if plan.size is None:
        return _assume_size(plan, message, question)
    return replace(plan, size=None) if message.has_mention(INTENTS.resize) else plan


def _has_explicit_size(message: Message) -> bool:
    """False for "the vinyl one" and "what about the window trim", which are no counts of 1."""
    words = message.words
    has_number = any(word[0].isdigit() and word != "1" for word in words) or words[:1] == ("1",)
    return has_number or message.has_mention(INTENTS.extent)


def _assume_size(plan: Plan, message: Message, question: SizeQuestion) -> Plan:
    for word, answer in zip(("small", "medium", "large"), question.answers, strict=True):
        if any(token.word == word and token.role > Role.NEGATED for token in message.tokens):
            size = parse_size(normalize_text(answer), question)
            return replace(plan, size=size, is_size_assumed=True)
    if message.has_mention(INTENTS.uncertainty):
        return replace(plan, size=question.typical, is_size_assumed=True)
    return plan


def _update_option(
    plan: Plan, message: Message, question: ChoiceQuestion, *, was_asked: bool
) -> Plan:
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
    if not any(score_option(option)):
        return plan
    return replace(plan, option=option, is_option_assumed=False)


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
