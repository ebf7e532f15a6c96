import { useEffect } from 'react';
import type { SyncedResource } from '../../api/queryKeys';
import { useServices } from '../../services';
import { useCanConnect } from '../connectivity';
import { useSession } from '../session';
import { maintainConnection } from './maintainConnection';

type SocketMessage =
  | { type: 'ready' }
  | { type: 'changed'; resources: SyncedResource[]; clientId: string | null };

/** Keeps the cache current while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const { apiUrl, liveConnections } = useServices();
  const session = useSession();
  const canConnect = useCanConnect();

  useEffect(() => {
    if (!canConnect) {
      return undefined;
    }
    const { tokens, rowCache, sender, clientId } = session;
    const refetchAll = (): void => void rowCache.refetchResources();

    refetchAll();
    void sender.sendPendingEdits();

    const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/events`;
    return maintainConnection(tokens, {
      open: (accessToken, handlers) =>
        liveConnections.openSocket(
          socketUrl,
          JSON.stringify({ accessToken }),
          handlers,
        ),
      onMessage(data) {
        const message: SocketMessage = JSON.parse(data);
        if (message.type === 'ready') {
          // Changes from before the subscription are not replayed.
          refetchAll();
        } else if (
          message.type === 'changed' &&
          message.clientId !== clientId
        ) {
          void rowCache.refetchResources(message.resources);
        }
      },
      // Without a socket this polls, at the pace of the reconnection attempts.
      onInterrupted: refetchAll,
    });
  }, [apiUrl, canConnect, liveConnections, session]);
}
