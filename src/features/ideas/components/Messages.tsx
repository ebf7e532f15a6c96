import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Conversation } from '../../../shared/api/types';
import { Spinner, Text } from '../../../shared/ui';

const BUBBLE_CLASSES = 'max-w-[85%] rounded-2xl px-4 py-2.5';

type Message = Pick<Conversation['messages'][number], 'role' | 'text'>;

export function MessageBubble({ role, text }: Message): ReactElement {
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

export function TypingIndicator(): ReactElement {
  return (
    <View
      className={clsx(
        BUBBLE_CLASSES,
        'flex-row items-center gap-2 self-start rounded-bl-md bg-muted',
      )}
    >
      <Spinner tone="neutral" />
      <Text tone="neutral" aria-live="polite">
        Thinking…
      </Text>
    </View>
  );
}
