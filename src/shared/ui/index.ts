export { ActionCard } from './components/ActionCard';
export { Badge } from './components/Badge';
export { Button, IconButton } from './components/Button';
export { Card, StatCard } from './components/Card';
export { Checkbox } from './components/Checkbox';
export { Chip, ChipGroup, FilterChips } from './components/Chips';
export { EmptyState, ErrorState } from './components/EmptyState';
export { Disclaimer, Footnote } from './components/Footnote';
export { Icon, IconTile } from './components/Icon';
export {
  getRowPosition,
  ListRow,
  type RowPosition,
} from './components/ListRow';
export { Logo } from './components/Logo';
export { Notice } from './components/Notice';
export { ProgressBar } from './components/ProgressBar';
export { Section, SectionHeader } from './components/Section';
export { SegmentedControl } from './components/SegmentedControl';
export { Sheet } from './components/Sheet';
export { CardSkeleton, RowsSkeleton } from './components/Skeletons';
export { Spinner } from './components/Spinner';
export { SplitRow } from './components/SplitRow';
export { Text } from './components/Text';
export { DialogsProvider } from './dialogs/DialogsProvider';
export { type Deletion, type MenuItem, useDialogs } from './dialogs/useDialogs';
export {
  ALL_OPTION,
  listOptions,
  type Option,
  type Presentation,
} from './options';
export { TONES, useColors, useIsDarkMode } from './theme';
export { type Action, useAction } from './useAction';
export { useAnnouncement } from './useAnnouncement';
export { useIsNarrowScreen } from './useIsNarrowScreen';
