import { useMutation } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { AI_TIMEOUT_MS } from '../../../shared/api/client';
import { getErrorMessage } from '../../../shared/api/errors';
import type { Conversation } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { useRows, useSession } from '../../../shared/sync';

interface OutgoingMessage {
  idempotencyKey: string;
  /** Its index in the conversation, once the server has stored it. */
  index: number;
  text: string;
}

export interface IdeaChat {
  /** Undefined until the first message has been answered. */
  conversation: Conversation | undefined;
  /** The message that is being sent, or that failed. */
  unsentText: string | undefined;
  errorMessage: string | undefined;
  isWaiting: boolean;
  sendMessage(text: string): void;
  retryMessage(): void;
}

export function useIdeaChat(conversationId: string, homeId: string): IdeaChat {
  const { api, rowCache, sender } = useSession();
  const conversation = findById(useRows().ideas, conversationId);
  const messageCount = conversation?.messages.length ?? 0;
  const url = `/ideas/${conversationId}`;

  const {
    mutate,
    variables: outgoing,
    error,
    isPending,
  } = useMutation({
    async mutationFn({ idempotencyKey, text }: OutgoingMessage) {
      if (!conversation) {
        // The home may still be in the outbox.
        await sender.flushEdits();
        await api.post('/ideas', { id: conversationId, homeId });
      }
      await api.post(
        `${url}/messages`,
        { text },
        {
          headers: { 'Idempotency-Key': idempotencyKey },
          timeout: AI_TIMEOUT_MS,
        },
      );
      const response = await api.get<Conversation>(url);
      await rowCache.storeRow('ideas', response.data);
    },
  });

  const unsentMessage = outgoing?.index === messageCount ? outgoing : undefined;

  /** Includes the text of a failed message, which would otherwise be lost. */
  function sendMessage(text: string): void {
    mutate({
      idempotencyKey: createUuid(),
      index: messageCount,
      text: unsentMessage ? `${unsentMessage.text}\n${text}` : text,
    });
  }

  return {
    conversation,
    unsentText: unsentMessage?.text,
    errorMessage: unsentMessage && error ? getErrorMessage(error) : undefined,
    isWaiting: unsentMessage !== undefined && isPending,
    sendMessage,
    retryMessage: () => unsentMessage && mutate(unsentMessage),
  };
}
