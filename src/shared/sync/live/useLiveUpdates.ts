import { useEffect } from 'react';
import type { SyncedResource } from '../../api/queryKeys';
import { type PlatformServices, useServices } from '../../services';
import { useCanConnect } from '../connectivity';
import { type Session, useSession } from '../session';
import { maintainConnection } from './maintainConnection';

/** How long a socket has to become ready before polling starts. */
const FIRST_POLL_DELAY_MS = 2000;
const POLL_INTERVAL_MS = 30_000;

type SocketMessage =
  | { type: 'ready' }
  | { type: 'changed'; resources: SyncedResource[]; clientId: string | null };

/** Refetches what the socket reports, and polls without one. Returns `stop`. */
function startLiveUpdates(
  { apiUrl, liveConnections }: PlatformServices,
  { tokens, rowCache, clientId }: Session,
): () => void {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function pollResources(): void {
    void rowCache.refetchResources();
    pollTimer = setTimeout(pollResources, POLL_INTERVAL_MS);
  }

  function startPolling(): void {
    pollTimer ??= setTimeout(pollResources, FIRST_POLL_DELAY_MS);
  }

  function stopPolling(): void {
    clearTimeout(pollTimer);
    pollTimer = undefined;
  }

  function handleMessage(message: SocketMessage): void {
    if (message.type === 'ready') {
      stopPolling();
      // Changes from before the subscription are not replayed.
      void rowCache.refetchResources();
    } else if (message.type === 'changed' && message.clientId !== clientId) {
      void rowCache.refetchResources(message.resources);
    }
  }

  startPolling();
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/events`;
  const closeSocket = maintainConnection(tokens, {
    open: (accessToken, handlers) =>
      liveConnections.openSocket(
        socketUrl,
        JSON.stringify({ accessToken }),
        handlers,
      ),
    onMessage: data => handleMessage(JSON.parse(data)),
    onInterrupted: startPolling,
  });
  return () => {
    closeSocket();
    stopPolling();
  };
}

/** Keeps the cache current while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const services = useServices();
  const session = useSession();
  const canConnect = useCanConnect();

  useEffect(() => {
    if (!canConnect) {
      return undefined;
    }
    void session.sender.sendPendingEdits();
    return startLiveUpdates(services, session);
  }, [canConnect, services, session]);
}
