import type { Project, ProjectStatus } from '../../../shared/api/types';
import { compareNewestFirst } from '../../../shared/format/dates';
import { getExpectedCost } from './budget';
import { comparePriority } from './priority';

export type LedgerSort = 'priority' | 'updated' | 'cost';

export interface LedgerFilter {
  /** Undefined is "All", which excludes Hidden. */
  status?: ProjectStatus;
  homeId?: string;
}

type Comparator = (left: Project, right: Project) => number;

const compareUpdated: Comparator = (left, right) =>
  compareNewestFirst(left.updatedAt, right.updatedAt);

/** Finished work is no longer urgent: it comes last, the latest first. */
const compareUrgency: Comparator = (left, right) => {
  if (left.completedAt !== null && right.completedAt !== null) {
    return compareNewestFirst(left.completedAt, right.completedAt);
  }
  return (
    Number(left.completedAt !== null) - Number(right.completedAt !== null) ||
    comparePriority(left, right)
  );
};

const COMPARATORS: Record<LedgerSort, Comparator> = {
  priority: compareUrgency,
  updated: compareUpdated,
  cost: (left, right) => getExpectedCost(right) - getExpectedCost(left),
};

export function listLedgerProjects(
  projects: readonly Project[],
  { status, homeId }: LedgerFilter,
  sort: LedgerSort,
): Project[] {
  return projects
    .filter(project =>
      status ? project.status === status : project.status !== 'hidden',
    )
    .filter(project => homeId === undefined || project.homeId === homeId)
    .sort(
      (left, right) =>
        COMPARATORS[sort](left, right) || compareUpdated(left, right),
    );
}
