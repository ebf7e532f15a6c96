import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, EmptyState } from '../../../shared/ui';

const STARTERS = [
  'Build a deck',
  'Remodel the kitchen',
  'Replace the windows',
  'Finish the basement',
];

export function Starters({
  onSelect,
}: {
  onSelect: ((text: string) => void) | undefined;
}): ReactElement {
  return (
    <EmptyState
      icon={Sparkles}
      tone="accent"
      title="What do you have in mind?"
      message="Describe a repair or an improvement to compare approaches and rough costs."
    >
      {onSelect &&
        STARTERS.map(starter => (
          <Chip
            key={starter}
            label={starter}
            onPress={() => onSelect(starter)}
          />
        ))}
    </EmptyState>
  );
}

interface SuggestedRepliesProps {
  replies: string[];
  onSelect(text: string): void;
}

export function SuggestedReplies({
  replies,
  onSelect,
}: SuggestedRepliesProps): ReactElement {
  return (
    <ChipGroup>
      {replies.map(reply => (
        <Chip key={reply} label={reply} onPress={() => onSelect(reply)} />
      ))}
    </ChipGroup>
  );
}
