"""Sends a message to the AiProvider. No transaction is open while the provider answers."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from lintel.ai.schemas import MAX_TITLE_LENGTH, ChatMessage, IdeaReply
from lintel.core.clock import get_current_time
from lintel.core.context import Context
from lintel.core.database import Transaction
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.events import ChangePublisher, Resource
from lintel.core.ownership import get_owned, lock_owned_rows
from lintel.ideas.models import IdeaConversation
from lintel.ideas.schemas import MessageRead, ReplyRead
from lintel.sync.idempotency import add_record, find_record

MAX_MESSAGE_COUNT = 100


@dataclass(frozen=True, kw_only=True)
class MessageRequest:
    user_id: UUID
    conversation_id: UUID
    text: str
    idempotency_key: str | None
    client_id: str | None


async def send_message(context: Context, request: MessageRequest) -> ReplyRead:
    """Store the message and its reply together, so that a failure stores nothing."""
    sent_at = get_current_time()
    async with context.database.begin() as session:
        conversation = await _lock_conversation(session, request)
        if await find_record(session, user_id=request.user_id, key=request.idempotency_key):
            return _get_latest_reply(conversation)
    history = _get_history(conversation)

    message = ChatMessage(role="user", text=request.text)
    reply = await context.ai_provider.explore_idea([*history, message])

    async with context.database.begin() as session:
        conversation = await _lock_conversation(session, request)
        if await find_record(session, user_id=request.user_id, key=request.idempotency_key):
            return _get_latest_reply(conversation)
        if len(conversation.messages) != len(history):
            detail = f"Conversation id={conversation.id} got another message during this request"
            raise ApiError(ErrorCode.EDIT_CONFLICT, detail)
        _append_exchange(conversation, request.text, sent_at, reply)
        conversation.analysis_provider = context.ai_provider.name
        _record_request(context, session, request)
    return _get_latest_reply(conversation)


async def _lock_conversation(session: Transaction, request: MessageRequest) -> IdeaConversation:
    await lock_owned_rows(session, request.user_id)
    return await get_owned(
        session, IdeaConversation, request.conversation_id, user_id=request.user_id
    )


def _get_history(conversation: IdeaConversation) -> list[ChatMessage]:
    if len(conversation.messages) >= MAX_MESSAGE_COUNT:
        detail = f"Conversation has reached the limit of {MAX_MESSAGE_COUNT} messages"
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, detail)
    history = [ChatMessage(**message) for message in conversation.messages]
    if history:
        history[-1] = ChatMessage(**conversation.messages[-1], proposal=conversation.proposal)
    return history


def _append_exchange(
    conversation: IdeaConversation, text: str, sent_at: datetime, reply: IdeaReply
) -> None:
    replied_at = get_current_time()
    conversation.messages = [
        *conversation.messages,
        MessageRead(role="user", text=text, at=sent_at).model_dump(mode="json"),
        MessageRead(role="assistant", text=reply.reply, at=replied_at).model_dump(mode="json"),
    ]
    title = reply.proposal.title if reply.proposal else reply.idea_title
    conversation.title = title or conversation.title or text[:MAX_TITLE_LENGTH]
    conversation.proposal = reply.proposal.model_dump() if reply.proposal else None
    conversation.suggested_replies = reply.suggested_replies
    conversation.updated_at = replied_at


def _record_request(context: Context, session: Transaction, request: MessageRequest) -> None:
    add_record(session, user_id=request.user_id, key=request.idempotency_key, result_id=None)
    publisher = ChangePublisher(
        session=session, redis=context.redis, user_id=request.user_id, client_id=request.client_id
    )
    publisher.publish(Resource.IDEAS)


def _get_latest_reply(conversation: IdeaConversation) -> ReplyRead:
    return ReplyRead(
        reply=conversation.messages[-1]["text"],
        proposal=conversation.proposal,
        suggested_replies=conversation.suggested_replies,
    )
