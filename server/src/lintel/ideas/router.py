from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from lintel.auth.dependencies import CurrentUser
from lintel.auth.rate_limits import limit_ai_requests
from lintel.core.dependencies import AppContext, Session
from lintel.homes.dependencies import HomeIdFilter
from lintel.ideas import messages, service
from lintel.ideas.dependencies import ConversationWrite, OwnedConversation
from lintel.ideas.models import IdeaConversation
from lintel.ideas.schemas import (
    ConversationCreate,
    ConversationRead,
    IdeaProjectCreate,
    MessageCreate,
    ReplyRead,
)
from lintel.projects.dependencies import ProjectWrite
from lintel.projects.models import Project
from lintel.projects.schemas import ProjectRead
from lintel.sync.dependencies import ClientId, IdempotencyKey

router = APIRouter(prefix="/ideas", tags=["ideas"])


@router.get("")
async def list_conversations(
    user: CurrentUser, session: Session, home_id: HomeIdFilter
) -> list[ConversationRead]:
    return await service.list_conversations(session, user_id=user.id, home_id=home_id)


@router.post("", response_model=ConversationRead, status_code=HTTPStatus.CREATED)
async def create_conversation(
    write: ConversationWrite, body: ConversationCreate, context: AppContext
) -> IdeaConversation:
    return await service.create_conversation(
        write, body, analysis_provider=context.ai_provider.name
    )


@router.get("/{conversation_id}", response_model=ConversationRead)
async def get_conversation(conversation: OwnedConversation) -> IdeaConversation:
    return conversation


@router.delete("/{conversation_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_conversation(write: ConversationWrite, conversation: OwnedConversation) -> None:
    await service.delete_conversation(write, conversation)


@router.post("/{conversation_id}/messages", dependencies=[Depends(limit_ai_requests)])
async def send_message(
    conversation_id: UUID,
    body: MessageCreate,
    user: CurrentUser,
    context: AppContext,
    idempotency_key: IdempotencyKey = None,
    client_id: ClientId = None,
) -> ReplyRead:
    request = messages.MessageRequest(
        user_id=user.id,
        conversation_id=conversation_id,
        text=body.text,
        idempotency_key=idempotency_key,
        client_id=client_id,
    )
    return await messages.send_message(context, request)


@router.post(
    "/{conversation_id}/project", response_model=ProjectRead, status_code=HTTPStatus.CREATED
)
async def save_as_project(
    write: ProjectWrite, conversation: OwnedConversation, body: IdeaProjectCreate | None = None
) -> Project:
    approach_index = body.approach_index if body else None
    return await service.save_as_project(write, conversation, approach_index=approach_index)
