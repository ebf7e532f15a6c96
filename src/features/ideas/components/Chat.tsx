import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import {
  NeedsConnection,
  ScrollContent,
  StackScreen,
} from '../../../shared/layout';
import { useDiscardGuard } from '../../../shared/navigation/useDiscardGuard';
import { useIsOnline } from '../../../shared/sync';
import { Button, useAnnouncement } from '../../../shared/ui';
import { useIdeaChat } from '../hooks/useIdeaChat';
import { useSaveIdea } from '../hooks/useSaveIdea';
import { Composer } from './Composer';
import { MessageList, UnsentMessage } from './Messages';
import { ProposalView } from './ProposalView';
import { Starters, SuggestedReplies } from './Suggestions';

/** Keeps the end of the user's own message in view above the reply. */
const REPLY_TOP_INSET = 64;

interface ChatProps {
  conversationId: string;
  homeId: string;
  draft: string;
  onChangeDraft(draft: string): void;
  onStartNewIdea(): void;
}

export function Chat({
  conversationId,
  homeId,
  draft,
  onChangeDraft,
  onStartNewIdea,
}: ChatProps): ReactElement {
  const isOnline = useIsOnline();
  const scrollView = useRef<ScrollView>(null);

  const [chosenIndex, setChosenIndex] = useState(0);
  const chat = useIdeaChat(conversationId, homeId);
  const { conversation, unsentText, sendMessage } = chat;
  const messages = conversation?.messages ?? [];
  const proposal = conversation?.proposal;
  // A refined proposal may have fewer approaches.
  const approachIndex = proposal
    ? Math.min(chosenIndex, proposal.approaches.length - 1)
    : null;
  const save = useSaveIdea(conversationId, approachIndex);

  const saveButtonProps = {
    isDisabled: !isOnline,
    isBusy: save.isRunning,
    onPress: save.run,
  };

  useAnnouncement(chat.errorMessage ?? messages.at(-1)?.text);
  useDiscardGuard(
    (draft !== '' || unsentText !== undefined) && !save.isRunning,
  );

  const isEmpty = messages.length === 0 && unsentText === undefined;

  function scrollToLatestMessage({ nativeEvent }: LayoutChangeEvent): void {
    const y = isEmpty ? 0 : nativeEvent.layout.y - REPLY_TOP_INSET;
    scrollView.current?.scrollTo({ y: Math.max(0, y) });
  }

  const footer = (
    <>
      {!isOnline && <NeedsConnection />}
      <Composer
        text={draft}
        placeholder={
          messages.length > 0 ? 'Ask or add a detail' : 'Describe your idea'
        }
        canSend={isOnline && !chat.isWaiting}
        onChangeText={onChangeDraft}
        onSend={sendMessage}
      />
    </>
  );
  return (
    <StackScreen footer={footer}>
      <ScrollContent ref={scrollView} keyboardDismissMode="on-drag">
        {isEmpty && <Starters onSelect={isOnline ? sendMessage : undefined} />}
        <MessageList messages={messages.slice(0, -1)} />
        <View onLayout={scrollToLatestMessage} className="gap-3">
          <MessageList messages={messages.slice(-1)} />
          {unsentText !== undefined && (
            <UnsentMessage text={unsentText} chat={chat} />
          )}
          {conversation && messages.length > 0 && unsentText === undefined && (
            <>
              <ProposalView
                conversation={conversation}
                selectedIndex={approachIndex}
                onSelect={setChosenIndex}
              />
              {proposal && (
                <Button label="Save as project" {...saveButtonProps} />
              )}
              {isOnline && (
                <SuggestedReplies
                  replies={conversation.suggestedReplies}
                  onSelect={sendMessage}
                />
              )}
              {!proposal && (
                <Button
                  label="Save without a range"
                  variant="link"
                  {...saveButtonProps}
                />
              )}
              <Button
                label="Start a new idea"
                variant="link"
                onPress={onStartNewIdea}
                className="-mt-2"
              />
            </>
          )}
        </View>
      </ScrollContent>
    </StackScreen>
  );
}
