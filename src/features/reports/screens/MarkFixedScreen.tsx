import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DismissalChecklist } from '../components/DismissalChecklist';
import { useReportFindings } from '../hooks/useFindings';

export function MarkFixedScreen({
  route,
}: ScreenProps<'MarkFixed'>): ReactElement {
  const { open } = useReportFindings(route.params.reportId);
  return (
    <DismissalChecklist
      findings={open}
      initialSelection={[]}
      instructions="Choose what is already fixed. It leaves your totals, and you can restore it later."
    />
  );
}
