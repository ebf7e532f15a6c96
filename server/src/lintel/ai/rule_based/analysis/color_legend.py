"""The text colors that a report reserves for its safety and major findings."""

import colorsys
from collections import Counter
from collections.abc import Sequence

from lintel.ai.rule_based.analysis.ratings import find_severity
from lintel.ai.rule_based.analysis.segmentation import Block
from lintel.ai.rule_based.analysis.vocabulary import VOCABULARY, compile_phrases
from lintel.ai.schemas import HIGH_PRIORITIES, Priority

# The difference between a color's strongest and weakest channels, out of 255.
MIN_CHROMA = 70
# A color that most findings have marks a finding, and not its severity.
MAX_FINDING_SHARE = 0.5

_HUES: dict[str, int] = VOCABULARY["hues"]
_COLOR_NAME = compile_phrases(_HUES)
_LEGEND_WORD = compile_phrases(VOCABULARY["legend_words"])


def read_color_ratings(blocks: Sequence[Block], findings: Sequence[Block]) -> dict[Block, Priority]:
    """Rate `findings` by any sentence of `blocks` such as "Red text marks a safety hazard."."""
    colors = {finding: color for finding in findings if (color := _get_color_name(finding))}
    rare_colors = {
        color
        for color, count in Counter(colors.values()).items()
        if count <= MAX_FINDING_SHARE * len(findings)
    }
    legend = _read_legend(blocks) if rare_colors else {}
    return {
        finding: legend[color]
        for finding, color in colors.items()
        if color in rare_colors and color in legend
    }


def _read_legend(blocks: Sequence[Block]) -> dict[str, Priority]:
    return {
        names[0].lower(): severity
        for block in blocks
        for sentence in block.sentences
        if len(names := _COLOR_NAME.findall(sentence.text)) == 1
        and _LEGEND_WORD.search(sentence.text)
        and (severity := find_severity(sentence.text)) in HIGH_PRIORITIES
    }


def _get_color_name(block: Block) -> str | None:
    """Return the name of the color of the block's title or text, or None for black and gray."""
    color = (block.title or block.first_paragraph).first_line.color
    if max(color) - min(color) < MIN_CHROMA:
        return None
    hue = 360 * colorsys.rgb_to_hsv(*color)[0]
    return min(_HUES, key=lambda name: abs((hue - _HUES[name] + 180) % 360 - 180))
