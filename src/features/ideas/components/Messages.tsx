import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Conversation } from '../../../shared/api/types';
import { Button, Spinner, Text } from '../../../shared/ui';
import type { IdeaChat } from '../hooks/useIdeaChat';

const BUBBLE_CLASSES = 'max-w-[85%] rounded-2xl px-4 py-2.5';

type Message = Pick<Conversation['messages'][number], 'role' | 'text'>;

function MessageBubble({ role, text }: Message): ReactElement {
  const isOwn = role === 'user';
  return (
    <View
      className={clsx(
        BUBBLE_CLASSES,
        isOwn
          ? 'self-end rounded-br-md bg-action'
          : 'self-start rounded-bl-md bg-muted',
      )}
    >
      <Text selectable tone={isOwn ? 'inverse' : 'foreground'}>
        {text}
      </Text>
    </View>
  );
}

export function MessageList({
  messages,
}: {
  messages: Message[];
}): ReactElement {
  return (
    <>
      {messages.map((message, index) => (
        <MessageBubble key={index} {...message} />
      ))}
    </>
  );
}

function TypingIndicator(): ReactElement {
  return (
    <View
      className={clsx(
        BUBBLE_CLASSES,
        'flex-row items-center gap-2 self-start rounded-bl-md bg-muted',
      )}
    >
      <Spinner tone="neutral" />
      <Text tone="neutral">Thinking…</Text>
    </View>
  );
}

export function UnsentMessage({
  text,
  chat,
}: {
  text: string;
  chat: IdeaChat;
}): ReactElement {
  return (
    <>
      <MessageBubble role="user" text={text} />
      {chat.isWaiting && <TypingIndicator />}
      {chat.errorMessage !== undefined && (
        <View className="items-end">
          <Text
            role="alert"
            variant="detail"
            tone="destructive"
            className="text-right"
          >
            {chat.errorMessage}
          </Text>
          <Button label="Retry" variant="link" onPress={chat.retryMessage} />
        </View>
      )}
    </>
  );
}
