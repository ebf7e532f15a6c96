import type { ReactElement } from 'react';
import type { Finding } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import { StackScreen } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { Button, Disclaimer, Text, useAction } from '../../../shared/ui';
import { useFindingSelection } from '../hooks/useFindingSelection';
import { FindingChecklist } from './FindingChecklist';

interface DismissalChecklistProps {
  findings: Finding[];
  initialSelection: Finding[];
  instructions: string;
}

export function DismissalChecklist({
  findings,
  initialSelection,
  instructions,
}: DismissalChecklistProps): ReactElement {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const selection = useFindingSelection(findings, initialSelection);
  const { selectedFindings } = selection;

  const dismiss = useAction(async () => {
    await Promise.all(
      selectedFindings.map(finding =>
        writer.updateRow('findings', finding, { isDismissed: true }),
      ),
    );
    navigation.goBack();
  });

  const footer = (
    <Button
      label={`Dismiss ${formatCount(selectedFindings.length, 'finding')}`}
      isDisabled={selectedFindings.length === 0}
      isBusy={dismiss.isRunning}
      onPress={dismiss.run}
    />
  );
  return (
    <StackScreen footer={footer}>
      <FindingChecklist selection={selection}>
        <Text tone="neutral">{instructions}</Text>
        <Disclaimer />
      </FindingChecklist>
    </StackScreen>
  );
}
