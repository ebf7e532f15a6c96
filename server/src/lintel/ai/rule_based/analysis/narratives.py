"""Splits a paragraph that runs through unrelated defects into one block for each."""

from collections.abc import Sequence
from dataclasses import replace

from lintel.ai.rule_based.analysis.fields import find_statement, list_statements
from lintel.ai.rule_based.analysis.repairs import MAX_STATEMENT_COUNT, match_statement
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.sentences import Sentence
from lintel.ai.schemas import HIGH_PRIORITIES

# One defect and its cause can involve two trades, so two suffice only if one defect is serious.
MIN_TRADE_COUNT = 3
MIN_TRADE_COUNT_WITH_SERIOUS_DEFECT = 2


def split_narratives(blocks: Sequence[Block]) -> list[Block]:
    return [
        part
        for block in blocks
        for part in (_split_block(block) if _is_narrative(block) else [block])
    ]


def _is_narrative(block: Block) -> bool:
    # A title or a number shows that the inspector means the paragraph as one finding.
    is_item = block.title or block.first_paragraph.is_numbered
    if is_item or len(statements := list_statements(block)) <= 1:
        return False
    repairs = list(filter(None, map(match_statement, statements[:MAX_STATEMENT_COUNT])))
    is_serious = any(repair.priority in HIGH_PRIORITIES for repair in repairs)
    trade_count = len({repair.trade for repair in repairs})
    return trade_count >= (MIN_TRADE_COUNT_WITH_SERIOUS_DEFECT if is_serious else MIN_TRADE_COUNT)


def _split_block(block: Block) -> list[Block]:
    """Return a block for each statement, with the sentences up to the next one."""
    statements = {find_statement(block), *list_statements(block)}
    runs: list[list[Sentence]] = []
    for sentence in block.sentences:
        if sentence.text in statements:
            runs.append([])
        if runs:
            runs[-1].append(sentence)
    parts = (_replace_sentences(block, run) for run in runs)
    return [part for part in parts if part.text and part.sentences[0].text in part.text]


def _replace_sentences(block: Block, sentences: list[Sentence]) -> Block:
    source = next(item for item in block.paragraphs if sentences[0].text in item.text)
    line = replace(source.first_line, text=" ".join(sentence.text for sentence in sentences))
    paragraph = replace(source, lines=(line,))
    # A paragraph's text omits its marker, such as "(2)", so its first sentence must too.
    opening = replace(sentences[0], text=sentences[0].text.removeprefix(paragraph.marker).strip())
    return replace(block, paragraphs=(paragraph,), sentences=(opening, *sentences[1:]))
