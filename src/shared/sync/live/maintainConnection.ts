import type { TokenSource } from '../../api/TokenSource';
import type { ConnectionHandlers } from '../../services';
import { getBackoffDelayMs } from '../backoff';

const TOKEN_EXPIRED_CLOSE_CODE = 4401;

interface LiveConnection {
  /** Returns `close`. */
  open(accessToken: string, handlers: ConnectionHandlers): () => void;
  onMessage(data: string): void;
  /** Called after each failed attempt and each lost connection. */
  onInterrupted?(): void;
}

/** Reopens `connection` with backoff whenever it closes. Returns `stop`. */
export function maintainConnection(
  tokens: TokenSource,
  connection: LiveConnection,
): () => void {
  let isStopped = false;
  let failureCount = 0;
  let cancelCurrentStep: (() => void) | undefined;

  function scheduleReconnect(): void {
    if (isStopped) {
      return;
    }
    connection.onInterrupted?.();
    failureCount += 1;
    const timer = setTimeout(startAttempt, getBackoffDelayMs(failureCount));
    cancelCurrentStep = () => clearTimeout(timer);
  }

  function openConnection(accessToken: string): void {
    if (isStopped) {
      return;
    }
    cancelCurrentStep = connection.open(accessToken, {
      onMessage(data) {
        failureCount = 0;
        connection.onMessage(data);
      },
      onClose(code) {
        if (code === TOKEN_EXPIRED_CLOSE_CODE) {
          tokens.discardAccessToken(accessToken);
        }
        scheduleReconnect();
      },
    });
  }

  function startAttempt(): void {
    tokens.getAccessToken().then(openConnection, scheduleReconnect);
  }

  startAttempt();
  return () => {
    isStopped = true;
    cancelCurrentStep?.();
  };
}
