export {
  ConnectivityProvider,
  useCanConnect,
  useIsForeground,
  useIsOnline,
} from './connectivity';
export { maintainConnection } from './live/maintainConnection';
export {
  type Edit,
  getRejectedChanges,
  isOnServer,
  isRejected,
  listDependentEdits,
  listRowEdits,
} from './outbox/edit';
export { useEdits, useSendFailure, useSyncState } from './outbox/hooks';
export type {
  AccountRows,
  EditableResource,
  Row,
  UpdateBodies,
} from './resources';
export { type Session, startSession, useSession } from './session';
export { SessionProvider, useRows } from './SessionProvider';
export { getUserPaths, hasUnsentData, removeUserData } from './userStorage';
