import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useStackNavigation } from '../navigation/routes';
import { Button, EmptyState } from '../ui';
import { ScrollContent } from './ScrollContent';

/** Replaces a screen whose row was deleted while the screen was open. */
export function DeletedState({ noun }: { noun: string }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`This ${noun} is gone`}
        message="It was deleted, here or on another device."
      >
        <Button
          label="Go back"
          variant="secondary"
          onPress={navigation.goBack}
        />
      </EmptyState>
    </ScrollContent>
  );
}
