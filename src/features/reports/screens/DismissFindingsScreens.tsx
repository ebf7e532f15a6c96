import type { ReactElement } from 'react';
import type { Finding, Report } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { formatCount } from '../../../shared/format/text';
import { DeletedState, StackScreen } from '../../../shared/layout';
import {
  type ScreenProps,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import { useRows, useSession } from '../../../shared/sync';
import { Button, Disclaimer, Text, useAction } from '../../../shared/ui';
import {
  FindingChecklist,
  useFindingSelection,
} from '../components/FindingChecklist';
import { useReportFindings, useRestatedFindings } from '../hooks/useFindings';

interface DismissFindingsProps {
  findings: Finding[];
  initialSelection: Finding[];
  instructions: string;
}

function DismissFindings({
  findings,
  initialSelection,
  instructions,
}: DismissFindingsProps): ReactElement {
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

export function MarkFixedScreen({
  route,
}: ScreenProps<'MarkFixed'>): ReactElement {
  const { open } = useReportFindings(route.params.reportId);
  return (
    <DismissFindings
      findings={open}
      initialSelection={[]}
      instructions="Choose what is already fixed. It leaves your totals, and you can restore it later."
    />
  );
}

function RestatedFindings({ report }: { report: Report }): ReactElement {
  const findings = useRestatedFindings(report);
  return (
    <DismissFindings
      findings={findings}
      initialSelection={findings}
      instructions="Your newer report lists these again. Dismiss the older copies so that each counts once."
    />
  );
}

export function RestatedFindingsScreen({
  route,
}: ScreenProps<'RestatedFindings'>): ReactElement {
  const report = findById(useRows().reports, route.params.reportId);
  return report ? (
    <RestatedFindings report={report} />
  ) : (
    <DeletedState noun="report" />
  );
}
