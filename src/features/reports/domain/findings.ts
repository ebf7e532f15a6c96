import type { Finding, Project } from '../../../shared/api/types';
import { sumBy } from '../../../shared/collections';
import { formatMoneyRange } from '../../../shared/format/money';
import { comparePriority } from '../../projects';

export interface FindingsByState {
  open: Finding[];
  /** Dismissed, or tracked by a project that is Complete. */
  closed: Finding[];
}

/** Both lists are in priority order. */
export function partitionFindings(
  findings: readonly Finding[],
  projects: readonly Project[],
): FindingsByState {
  const fixedFindingIds = new Set(
    projects
      .filter(project => project.status === 'complete')
      .map(project => project.findingId),
  );
  const isClosed = (finding: Finding): boolean =>
    finding.isDismissed || fixedFindingIds.has(finding.id);
  const sortedFindings = [...findings].sort(comparePriority);
  return {
    open: sortedFindings.filter(finding => !isClosed(finding)),
    closed: sortedFindings.filter(isClosed),
  };
}

export function formatTotalCost(findings: readonly Finding[]): string {
  return formatMoneyRange(
    sumBy(findings, finding => finding.costLow),
    sumBy(findings, finding => finding.costHigh),
  );
}

export function isAddedByOwner(finding: Finding): boolean {
  return finding.evidenceQuote === '';
}
