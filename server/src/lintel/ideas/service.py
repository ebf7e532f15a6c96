from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from lintel.ai.schemas import AnalysisProvider, Approach, Proposal
from lintel.core.errors import ApiError, ErrorCode
from lintel.core.events import Resource
from lintel.core.lists import fetch_list
from lintel.core.ownership import select_owned
from lintel.core.schemas import MAX_LONG_TEXT_LENGTH
from lintel.homes.models import Home
from lintel.ideas.models import IdeaConversation
from lintel.ideas.schemas import ConversationCreate, ConversationRead
from lintel.projects.models import Project, ProjectStatus
from lintel.projects.schemas import ProjectCreate
from lintel.projects.service import create_project
from lintel.sync.write import Write


async def list_conversations(
    session: AsyncSession, *, user_id: UUID, home_id: UUID | None
) -> list[ConversationRead]:
    query = select_owned(IdeaConversation, user_id, home_id=home_id)
    query = query.order_by(IdeaConversation.updated_at.desc(), IdeaConversation.id)
    return await fetch_list(session, query, ConversationRead)


async def create_conversation(
    write: Write, body: ConversationCreate, *, analysis_provider: AnalysisProvider
) -> IdeaConversation:
    await write.get_owned(Home, body.home_id)
    if existing_conversation := await write.find_existing(IdeaConversation, body):
        return existing_conversation
    write.publish(Resource.IDEAS)
    return await write.insert_row(IdeaConversation, body, analysis_provider=analysis_provider)


async def delete_conversation(write: Write, conversation: IdeaConversation) -> None:
    await write.session.delete(conversation)
    write.publish(Resource.IDEAS, Resource.PROJECTS)


async def save_as_project(
    write: Write, conversation: IdeaConversation, *, approach_index: int | None
) -> Project:
    """Create the conversation's project, or return the one that it already has."""
    if conversation.project_id:
        write.result_id = conversation.project_id
        return await write.get_owned(Project, conversation.project_id)
    body = _build_project_body(conversation, approach_index)
    project = await create_project(write, body, summary="Created from an idea")
    conversation.project_id = project.id
    await write.session.flush()
    await write.session.refresh(project)
    write.publish(Resource.IDEAS)
    return project


def _build_project_body(
    conversation: IdeaConversation, approach_index: int | None
) -> ProjectCreate:
    if conversation.title is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Conversation id={conversation.id} is empty")
    body = ProjectCreate(
        home_id=conversation.home_id, title=conversation.title, status=ProjectStatus.IDEAS
    )
    proposal = Proposal.model_validate(conversation.proposal) if conversation.proposal else None
    if approach_index is not None and not (proposal and approach_index < len(proposal.approaches)):
        raise ApiError(
            ErrorCode.INVALID_REQUEST, f"approachIndex={approach_index} names no proposed approach"
        )
    if proposal:
        approach = None if approach_index is None else proposal.approaches[approach_index]
        cost_range = approach or proposal
        body.est_low, body.est_high = cost_range.cost_low, cost_range.cost_high
        body.notes = _format_notes(proposal.scope, approach)[:MAX_LONG_TEXT_LENGTH]
    return body


def _format_notes(scope: str, approach: Approach | None) -> str:
    if approach is None:
        return scope
    pros = [f"Pro: {text}" for text in approach.pros]
    cons = [f"Con: {text}" for text in approach.cons]
    return "\n".join([scope, "", f"Approach: {approach.title}", *pros, *cons])
