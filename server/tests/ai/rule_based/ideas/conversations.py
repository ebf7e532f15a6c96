from lintel.ai.rule_based.ideas.replies import create_reply
from lintel.ai.schemas import ChatMessage


def get_reply(*texts):
    """Return the reply to the last of the owner's messages."""
    return create_reply([ChatMessage(role="user", text=text) for text in texts])


def get_ranges(reply):
    return [(item.title, item.cost_low, item.cost_high) for item in reply.proposal.approaches]
