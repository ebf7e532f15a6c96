from typing import Annotated
from uuid import UUID

from fastapi import Depends

from lintel.auth.dependencies import CurrentUser
from lintel.core.dependencies import Session
from lintel.core.ownership import get_owned
from lintel.ideas.models import IdeaConversation
from lintel.ideas.schemas import ConversationRead
from lintel.sync.dependencies import IdempotentWrite
from lintel.sync.write import Write


async def get_owned_conversation(
    conversation_id: UUID, user: CurrentUser, session: Session
) -> IdeaConversation:
    return await get_owned(session, IdeaConversation, conversation_id, user_id=user.id)


OwnedConversation = Annotated[IdeaConversation, Depends(get_owned_conversation)]
ConversationWrite = Annotated[
    Write, Depends(IdempotentWrite(IdeaConversation, ConversationRead), scope="function")
]
