import type { Project } from '../../../shared/api/types';
import { sumBy } from '../../../shared/collections';
import { formatMoney, formatMoneyRange } from '../../../shared/format/money';

/** Returns null for a project without an estimate. */
export function formatEstimate({ estLow, estHigh }: Project): string | null {
  if (estHigh === null) {
    return estLow === null ? null : `${formatMoney(estLow)} or more`;
  }
  return estLow === null
    ? `${formatMoney(estHigh)} or less`
    : formatMoneyRange(estLow, estHigh);
}

/** Returns the spend above the high estimate, or 0. */
export function getOverspend({ actualSpend, estHigh }: Project): number {
  return estHigh === null ? 0 : Math.max(0, actualSpend - estHigh);
}

/** Returns the actual spend or, without one, the estimate's midpoint. */
export function getExpectedCost({
  actualSpend,
  estLow,
  estHigh,
}: Project): number {
  const low = estLow ?? estHigh ?? 0;
  return actualSpend || (low + (estHigh ?? low)) / 2;
}

export function sumSpend(projects: readonly Project[]): number {
  return sumBy(projects, project => project.actualSpend);
}

export function getTotalInvested(
  projects: readonly Project[],
  homeId: string,
): number {
  return sumSpend(
    projects.filter(
      project => project.homeId === homeId && project.status === 'complete',
    ),
  );
}
