"""Reads an area, a length or a count from normalized text."""

import math
import re
from collections.abc import Iterator

from lintel.ai.rule_based.ideas.budgets import remove_budgets
from lintel.ai.rule_based.ideas.counts import HOME, NUMBER, count_items
from lintel.ai.rule_based.ideas.renovations import SizeQuestion

AREA_UNIT = "sq ft"
LENGTH_UNIT = "ft"

FEET_BY_UNIT = {
    r"f(?:ee|oo)?t(?![a-wyz])\.?|lf\b|'": 1,
    r"inch(?:es)?\b|in\b(?! (?!x|by)[a-z])|\"": 1 / 12,
    r"y(?:ar)?ds\b|yd\b": 3,
    r"m(?:eters?|etres?)?(?![a-wyz\d])": 3.281,
    r"cars? wide": 10,
    r"cars? (?:long|deep)": 20,
}
SQUARE_FEET_BY_UNIT = {
    r"sq(?:uare)?\.? ?f(?:ee|oo)?t|sq?f|ft2|sq(?!\.? ?[fmy])": 1,
    r"sq(?:uare)?\.? ?y(?:ar)?ds?": 9,
    r"sq(?:uare)?\.? ?m(?:eters?|etres?)?|m2": 10.764,
    r"acres?": 43_560,
}

LENGTH_UNITS = "|".join(FEET_BY_UNIT)
SIDE = rf"{NUMBER} ?({LENGTH_UNITS})?(?: (?:wide|long|deep))?"
FEET_AND_INCHES_PATTERN = re.compile(r"(\d{1,4}) ?(?:'|ft|feet) ?(\d\d?) ?(?:\"|in(?:ches)?\b)")
# "And" or a comma joins two sides only after a direction: "12 ft wide and 16 ft long".
SIDE_SEPARATOR = r" ?(?:x|by|\*) ?|(?<=wide|long|deep),? (?:and )?(?:about )?"
DIMENSIONS_PATTERN = re.compile(rf"{SIDE}(?:{SIDE_SEPARATOR}){SIDE}")
CORRECTION_PATTERN = re.compile(r"\b(?:not?|or|instead|actually|meant?)\b")
HEIGHT_PATTERN = re.compile(rf"{NUMBER} ?(?:{LENGTH_UNITS})? ?(?:tall|high)\b")
AREA_PATTERN = re.compile(rf"{NUMBER}(k?) ?({'|'.join(SQUARE_FEET_BY_UNIT)})\b")
LENGTH_PATTERN = re.compile(rf"{NUMBER} ?(?:linear )?({LENGTH_UNITS})(?! ?deep)")
HOME_AREA_PATTERN = re.compile(
    rf"{AREA_PATTERN.pattern}(?: \w+ story)? {HOME}\b|{HOME} is (?:about )?{AREA_PATTERN.pattern}"
)
# A number after "for" is a price: "can we do it for 15".
BARE_NUMBER_PATTERN = re.compile(
    rf"(?:[a-z',~ ]*(?<!for )|\D*\d+ ?(?:-|to|or) ?){NUMBER}"
    r"(?: ?(?:ish|or so|of them|total|in all|maybe|i think|instead|please|[,.!?]))*"
)


def parse_size(normalized_text: str, question: SizeQuestion) -> float | None:
    """Return the last size in `question`'s unit that is within its limits."""
    minimum, maximum = question.limits
    sizes = find_sizes(normalized_text, question)
    return next((size for size in reversed(sizes) if minimum <= size <= maximum), None)


def find_sizes(normalized_text: str, question: SizeQuestion) -> list[float]:
    text = _prepare_text(normalized_text, question)
    sizes = list(_find_measurements(text, question)) or count_items(text, question)
    return [round(size, 1 if size < 20 else 0) for size in sizes]


def add_implied_unit(normalized_text: str, question: SizeQuestion) -> str:
    """Rewrite an answer that is only a number, such as "about 200", to "200 sq ft"."""
    match = BARE_NUMBER_PATTERN.fullmatch(_prepare_text(normalized_text, question))
    if match is None:
        return normalized_text
    is_item_count = question.default_noun and float(match[1]) < question.limits[0]
    return f"{match[1]} {question.default_noun if is_item_count else question.unit.lower()}"


def format_size(size: float, question: SizeQuestion) -> str:
    unit = question.plural_unit if question.plural_unit and size != 1 else question.unit
    return f"{size:,.10g} {unit}"


def _prepare_text(normalized_text: str, question: SizeQuestion) -> str:
    text = HEIGHT_PATTERN.sub("", remove_budgets(normalized_text))
    text = FEET_AND_INCHES_PATTERN.sub(
        lambda match: f"{int(match[1]) + int(match[2]) / 12} ft", text
    )
    return text if question.accepts_home_area else HOME_AREA_PATTERN.sub("", text)


def _find_measurements(text: str, question: SizeQuestion) -> Iterator[float]:
    dimensions = [_convert_dimensions(*groups) for groups in DIMENSIONS_PATTERN.findall(text)]
    lengths = [
        float(number) * _get_unit_factor(unit, FEET_BY_UNIT)
        for number, unit in LENGTH_PATTERN.findall(DIMENSIONS_PATTERN.sub("", text))
    ]
    if question.unit == LENGTH_UNIT:
        yield from (2 * sum(sides) if question.is_perimeter else max(sides) for sides in dimensions)
        yield from lengths
    elif question.unit == AREA_UNIT:
        yield from (length * question.depth_feet for length in lengths if question.depth_feet)
        areas = [math.prod(sides) for sides in dimensions]
        is_list = question.adds_dimensions and not CORRECTION_PATTERN.search(text)
        yield from [sum(areas)] if areas and is_list else areas
        for number, thousands_suffix, unit in AREA_PATTERN.findall(text):
            multiplier = 1000 if thousands_suffix else 1
            yield float(number) * multiplier * _get_unit_factor(unit, SQUARE_FEET_BY_UNIT)


def _convert_dimensions(
    width: str, width_unit: str, length: str, length_unit: str
) -> tuple[float, float]:
    return (
        float(width) * _get_unit_factor(width_unit or length_unit or LENGTH_UNIT, FEET_BY_UNIT),
        float(length) * _get_unit_factor(length_unit or width_unit or LENGTH_UNIT, FEET_BY_UNIT),
    )


def _get_unit_factor(unit: str, factor_by_pattern: dict[str, float]) -> float:
    return next(factor for key, factor in factor_by_pattern.items() if re.fullmatch(key, unit))
