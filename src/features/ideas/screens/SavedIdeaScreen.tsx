import type { ReactElement } from 'react';
import { findById } from '../../../shared/collections';
import {
  DeletedState,
  ScrollContent,
  StackScreen,
} from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { MessageList } from '../components/Messages';
import { ProposalView } from '../components/ProposalView';

export function SavedIdeaScreen({
  route,
}: ScreenProps<'SavedIdea'>): ReactElement {
  const conversation = findById(useRows().ideas, route.params.conversationId);
  if (!conversation) {
    return <DeletedState noun="conversation" />;
  }
  return (
    <StackScreen>
      <ScrollContent>
        <MessageList messages={conversation.messages} />
        <ProposalView conversation={conversation} />
      </ScrollContent>
    </StackScreen>
  );
}
