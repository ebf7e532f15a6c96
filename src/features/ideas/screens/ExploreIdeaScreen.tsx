import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { findById } from '../../../shared/collections';
import {
  compareNewestFirst,
  formatShortDate,
} from '../../../shared/format/dates';
import { DeletedState } from '../../../shared/layout';
import { HeaderButton } from '../../../shared/navigation/HeaderButton';
import { useRows, useSession } from '../../../shared/sync';
import { useDialogs } from '../../../shared/ui';
import { useSelectedHome } from '../../homes';
import { Chat } from '../components/Chat';

/** Resumes the home's latest unsaved conversation, or starts one. */
function ExploreIdea({ homeId }: { homeId: string }): ReactElement {
  const { writer } = useSession();
  const { showMenu, confirmDeletion } = useDialogs();
  const unsavedIdeas = useRows()
    .ideas.filter(
      idea =>
        idea.homeId === homeId &&
        idea.projectId === null &&
        idea.messages.length > 0,
    )
    .sort((left, right) => compareNewestFirst(left.updatedAt, right.updatedAt));
  const [conversationId, setConversationId] = useState(
    () => unsavedIdeas[0]?.id ?? createUuid(),
  );
  const [draft, setDraft] = useState('');
  const currentIdea = findById(unsavedIdeas, conversationId);
  const startNewIdea = (): void => setConversationId(createUuid());

  function showIdeaMenu(): void {
    showMenu('Unsaved ideas', [
      ...unsavedIdeas.map(idea => ({
        label: idea.title ?? 'Idea',
        description: formatShortDate(idea.updatedAt),
        icon: MessageCircle,
        isSelected: idea === currentIdea,
        onSelect: () => setConversationId(idea.id),
      })),
      { label: 'New idea', icon: Plus, tone: 'accent', onSelect: startNewIdea },
      currentIdea !== undefined && {
        label: 'Delete this idea',
        icon: Trash,
        tone: 'destructive',
        onSelect: () =>
          confirmDeletion({
            noun: 'idea',
            consequence: 'Its messages and approaches go with it.',
            onDelete: () =>
              writer.deleteRow('ideas', currentIdea).then(startNewIdea),
          }),
      },
    ]);
  }

  return (
    <>
      {unsavedIdeas.length > 0 && (
        <HeaderButton label="Idea options" onPress={showIdeaMenu} />
      )}
      <Chat
        key={conversationId}
        conversationId={conversationId}
        draft={draft}
        onChangeDraft={setDraft}
        onStartNewIdea={startNewIdea}
        homeId={homeId}
      />
    </>
  );
}

export function ExploreIdeaScreen(): ReactElement {
  const { home } = useSelectedHome();
  return home ? <ExploreIdea homeId={home.id} /> : <DeletedState noun="home" />;
}
