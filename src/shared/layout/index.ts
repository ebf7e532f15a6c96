export { DeletedState } from './DeletedState';
export { NEEDS_CONNECTION, NeedsConnection } from './NeedsConnection';
export { RefreshableContent, RefreshableList } from './Refreshable';
export { RowsBoundary } from './RowsBoundary';
export { ScrollContent } from './ScrollContent';
export { StackScreen } from './StackScreen';
export { SyncBadge } from './SyncBadge';
export { SyncBanner } from './SyncBanner';
export { TabScreen, TabTitle } from './TabScreen';
