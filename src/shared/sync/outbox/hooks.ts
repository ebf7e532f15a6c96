import { useStore } from 'zustand';
import type { ListResource } from '../../api/queryKeys';
import { useSession } from '../session';
import { type Edit, isRejected, listRowEdits } from './edit';
import type { SendFailure } from './OutboxSender';

export function useEdits(): Edit[] {
  return useStore(useSession().outbox.store, state => state.edits);
}

export function useSendFailure(): SendFailure | null {
  return useStore(useSession().sender.store, state => state.failure);
}

type SyncState = 'synced' | 'pending' | 'rejected';

export function useSyncState(resource: ListResource, rowId: string): SyncState {
  return useStore(useSession().outbox.store, state => {
    const edits = listRowEdits(state.edits, resource, rowId);
    if (edits.some(isRejected)) {
      return 'rejected';
    }
    return edits.length > 0 ? 'pending' : 'synced';
  });
}
