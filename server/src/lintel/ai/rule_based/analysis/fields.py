"""The parts of a block: its statement of the defect, its labeled fields and its quote."""

from collections.abc import Sequence
from itertools import takewhile

from lintel.ai.rule_based.analysis.headings import FIELD_LABEL
from lintel.ai.rule_based.analysis.paragraphs import Paragraph
from lintel.ai.rule_based.analysis.segmentation import Block

MAX_QUOTE_LENGTH = 500
MIN_STATEMENT_PROBABILITY_RATIO = 0.3


def find_statement(block: Block) -> str:
    """Return the first sentence that states the defect."""
    sentences = [item for item in block.sentences if not FIELD_LABEL.match(item.text)]
    sentences = sentences or list(block.sentences)
    threshold = MIN_STATEMENT_PROBABILITY_RATIO * max(item.defect_probability for item in sentences)
    return next(item.text for item in sentences if item.defect_probability >= threshold)


def read_fields(block: Block) -> dict[str, str]:
    """Return the values of paragraphs such as "Location: Kitchen", by lowercase label."""
    parts = (item.text.partition(":") for item in block.paragraphs if FIELD_LABEL.match(item.text))
    return {label.strip().lower(): value.strip() for label, _, value in parts}


def build_quote(block: Block) -> tuple[str, int]:
    """Return a run of the report's own text that covers the statement, and its page number."""
    statement = find_statement(block)
    paragraphs = [*block.headings, *block.paragraphs]
    start = next(paragraphs.index(item) for item in block.paragraphs if statement in item.text)
    run = _take_consecutive(paragraphs[start:])
    if block.title:
        titled_run = _take_consecutive(paragraphs[paragraphs.index(block.title) :])
        run = titled_run if run[0] in titled_run else run
    text = " ".join([run[0].text, *(line.text for item in run[1:] for line in item.lines)])
    if text.index(statement) > MAX_QUOTE_LENGTH / 2:
        text = text[text.index(statement) :]
    return _truncate_quote(text), run[0].page.number


def _take_consecutive(paragraphs: Sequence[Paragraph]) -> list[Paragraph]:
    """Return the leading paragraphs that have no other text, such as a caption, between them."""
    first_index = paragraphs[0].index
    pairs = takewhile(lambda pair: pair[1].index == pair[0], enumerate(paragraphs, first_index))
    return [paragraph for _, paragraph in pairs]


def _truncate_quote(text: str) -> str:
    if len(text) <= MAX_QUOTE_LENGTH:
        return text
    sentence_end = text.rfind(". ", MAX_QUOTE_LENGTH // 2, MAX_QUOTE_LENGTH)
    return text[: sentence_end + 1] or text[:MAX_QUOTE_LENGTH].rsplit(maxsplit=1)[0]
