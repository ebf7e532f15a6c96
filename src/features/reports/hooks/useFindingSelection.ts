import { useState } from 'react';
import type { Finding } from '../../../shared/api/types';
import { collectIds } from '../../../shared/collections';

export interface FindingSelection {
  findings: Finding[];
  selectedFindings: Finding[];
  selectFindings(findings: Finding[]): void;
}

export function useFindingSelection(
  findings: Finding[],
  initialSelection: Finding[],
): FindingSelection {
  const [selectedIds, setSelectedIds] = useState(() =>
    collectIds(initialSelection),
  );
  return {
    findings,
    selectedFindings: findings.filter(finding => selectedIds.has(finding.id)),
    selectFindings: selection => setSelectedIds(collectIds(selection)),
  };
}
