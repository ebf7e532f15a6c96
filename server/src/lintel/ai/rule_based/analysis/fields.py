"""The parts of a block: its statement of the defect, its labeled fields and its quote."""

from collections.abc import Sequence
from itertools import chain, takewhile

from lintel.ai.rule_based.analysis.headings import FIELD_LABEL
from lintel.ai.rule_based.analysis.paragraphs import Paragraph
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.sentences import Sentence
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases, has_word_class

MAX_QUOTE_LENGTH = 500
MIN_STATEMENT_PROBABILITY = 0.5
MIN_PROBABILITY_WITH_DEFECT_WORD = 0.15

_BACK_REFERENCE = compile_phrases(VOCABULARY["back_references"])


def list_statements(block: Block) -> list[str]:
    """Return the sentences that clearly state a defect."""
    return [
        sentence.text
        for sentence in block.sentences
        if sentence.defect_probability >= MIN_STATEMENT_PROBABILITY and _is_statement(sentence)
    ]


def find_statement(block: Block) -> str:
    """Return the first sentence that states the defect, or else the first that is not a field."""
    statements = filter(_is_statement, block.sentences)
    prose = (item for item in block.sentences if not FIELD_LABEL.match(item.text))
    return next(chain(statements, prose, block.sentences)).text


def get_remark_text(block: Block) -> str:
    """Return the block's text without the description that may precede its statement."""
    return block.text[block.text.index(find_statement(block)) :]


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
    # Stock text can recur on a page under different titles, and only the title tells them apart.
    is_ambiguous = run[0].page.text.count(run[0].first_line.text) > 1
    if block.title and (is_ambiguous or not block.has_defect_sentence):
        titled_run = _take_consecutive(paragraphs[paragraphs.index(block.title) :])
        run = titled_run if run[0] in titled_run else run
    text = " ".join([run[0].text, *(line.text for item in run[1:] for line in item.lines)])
    if text.index(statement) > MAX_QUOTE_LENGTH / 2:
        text = text[text.index(statement) :]
    return _truncate_quote(text), run[0].page.number


def _is_statement(sentence: Sentence) -> bool:
    text, probability = sentence.text, sentence.defect_probability
    is_defect = probability >= MIN_STATEMENT_PROBABILITY or (
        probability >= MIN_PROBABILITY_WITH_DEFECT_WORD and has_word_class(text, "defect")
    )
    return is_defect and not FIELD_LABEL.match(text) and not _BACK_REFERENCE.match(text)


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
