import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DismissalChecklist } from '../components/DismissalChecklist';
import { useDuplicateFindings } from '../hooks/useFindings';

export function RestatedFindingsScreen({
  route,
}: ScreenProps<'RestatedFindings'>): ReactElement {
  const findings = useDuplicateFindings(route.params.reportId);
  return (
    <DismissalChecklist
      findings={findings}
      initialSelection={findings}
      instructions="Two reports list each of these. Dismiss these copies so that each counts once. The tracked or newer one stays."
    />
  );
}
