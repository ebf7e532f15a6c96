"""An idea conversation as plain text."""

from lintel.ai.schemas import Approach
from lintel.exports.formatting import DISCLAIMER, format_cost_range, format_date
from lintel.ideas.schemas import ConversationRead

SPEAKER_NAMES = {"user": "You", "assistant": "Lintel"}


def format_transcript(conversation: ConversationRead) -> str:
    paragraphs = [
        f"{SPEAKER_NAMES[message.role]}, {format_date(message.at)}:\n{message.text}"
        for message in conversation.messages
    ]
    if proposal := conversation.proposal:
        paragraphs.append(f"Scope:\n{proposal.scope}")
        paragraphs.extend(map(_format_approach, proposal.approaches))
        paragraphs.append(DISCLAIMER)
    return "\n\n".join(paragraphs) + "\n"


def _format_approach(approach: Approach) -> str:
    return "\n".join(
        [
            f"{approach.title}: {format_cost_range(approach.cost_low, approach.cost_high)}",
            *(f"Pro: {pro}" for pro in approach.pros),
            *(f"Con: {con}" for con in approach.cons),
        ]
    )
