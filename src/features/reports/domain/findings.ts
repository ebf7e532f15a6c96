import type { Finding, Project, Schemas } from '../../../shared/api/types';
import { findById, sumBy } from '../../../shared/collections';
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

/**
 * Returns the copy to dismiss of each defect that is open in two reports: the
 * older one, unless only that one has a project.
 */
export function listDuplicateFindings(
  openFindings: readonly Finding[],
  restatements: readonly Schemas['RestatedFindingRead'][],
): Finding[] {
  const duplicates = restatements.map(({ findingId, olderFindingId }) => {
    const newer = findById(openFindings, findingId);
    const older = findById(openFindings, olderFindingId);
    if (!newer || !older) {
      return undefined;
    }
    return older.projectId !== null && newer.projectId === null ? newer : older;
  });
  return openFindings.filter(finding => duplicates.includes(finding));
}
