import { createStore } from 'zustand/vanilla';
import type { ErrorCode } from '../../api/errorMessages';
import { AppError, getErrorCode } from '../../api/errors';
import type { NetworkStatus } from '../../services';
import { getBackoffDelayMs } from '../backoff';
import type { RowCache } from '../cache/RowCache';
import { type Edit, findSendableEdit } from './edit';
import type { Outbox } from './Outbox';
import { type EditTransport, sendEdit } from './sendEdit';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether sending the same request again would fail the same way. */
function isRejection(error: unknown): error is AppError {
  if (!(error instanceof AppError)) {
    return false;
  }
  const { code, status = 0 } = error;
  const isClientError = status >= 400 && status < 500;
  return (
    code === 'file_missing' ||
    (isClientError && !RETRYABLE_CLIENT_STATUSES.includes(status))
  );
}

export interface SendFailure {
  editId: string;
  code: ErrorCode;
  attemptCount: number;
}

/** Sends the outbox in order, one edit at a time. */
export class OutboxSender {
  readonly store = createStore<{ failure: SendFailure | null }>(() => ({
    failure: null,
  }));
  private isEnabled = false;
  private activeRun?: Promise<void>;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly outbox: Outbox,
    private readonly rowCache: RowCache,
    private readonly transport: EditTransport,
  ) {}

  /** Sends whenever there are edits and a network. Returns `stop`. */
  start(network: NetworkStatus): () => void {
    const unsubscribeFromOutbox = this.outbox.store.subscribe(
      () => void this.sendPendingEdits(),
    );
    const unsubscribeFromNetwork = network.subscribe(isOnline => {
      this.isEnabled = isOnline;
      void this.sendPendingEdits();
    });
    return () => {
      this.isEnabled = false;
      clearTimeout(this.retryTimer);
      unsubscribeFromOutbox();
      unsubscribeFromNetwork();
    };
  }

  /** Resolves once nothing is left to send, or an attempt has failed. */
  sendPendingEdits(): Promise<void> {
    clearTimeout(this.retryTimer);
    // Deferred, so that `activeRun` is set before the run can clear it.
    this.activeRun ??= Promise.resolve().then(() => this.sendUntilFailure());
    return this.activeRun;
  }

  /** Precedes a request whose result depends on the server having every edit. */
  async flushEdits(): Promise<void> {
    await this.sendPendingEdits();
    if (findSendableEdit(this.outbox.edits)) {
      throw new AppError(this.store.getState().failure?.code ?? 'unreachable');
    }
  }

  private async sendUntilFailure(): Promise<void> {
    let edit = findSendableEdit(this.outbox.edits);
    while (edit && this.isEnabled) {
      try {
        await this.deliverEdit(edit);
      } catch (error) {
        this.scheduleRetry(edit, error);
        break;
      }
      this.store.setState({ failure: null });
      edit = findSendableEdit(this.outbox.edits);
    }
    // The edit that failed last may have been discarded since.
    if (!edit) {
      this.store.setState({ failure: null });
    }
    this.activeRun = undefined;
  }

  private async deliverEdit(edit: Edit): Promise<void> {
    try {
      const row = await sendEdit(this.transport, edit);
      // The edit leaves the outbox only once its result is on disk.
      await this.rowCache.storeResult(edit.resource, edit.rowId, row);
      await this.outbox.removeEdit(edit.id);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      await this.outbox.updateEdit(edit.id, { rejectionCode: error.code });
      void this.rowCache.refetchResources();
    }
  }

  private scheduleRetry(edit: Edit, error: unknown): void {
    const { failure } = this.store.getState();
    const attemptCount =
      failure?.editId === edit.id ? failure.attemptCount + 1 : 1;
    this.store.setState({
      failure: { editId: edit.id, code: getErrorCode(error), attemptCount },
    });

    if (this.isEnabled) {
      const retryAfterSeconds =
        error instanceof AppError ? error.retryAfterSeconds : undefined;
      const delayMs = retryAfterSeconds
        ? retryAfterSeconds * 1000
        : getBackoffDelayMs(attemptCount);
      this.retryTimer = setTimeout(() => void this.sendPendingEdits(), delayMs);
    }
  }
}
