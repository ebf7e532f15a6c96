import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { Finding } from '../../../shared/api/types';
import { groupBy } from '../../../shared/collections';
import type { Presentation } from '../../../shared/ui';
import { isHighPriority, PRIORITIES } from '../../projects';
import { type FindingsByState, formatTotalCost } from './findings';
import { TRADE_ICONS } from './trades';

export type Grouping = 'priority' | 'trade';

export interface FindingGroup extends Presentation {
  findings: Finding[];
  totalCost?: string;
}

const HIGH_PRIORITY: Presentation = {
  ...PRIORITIES.safety,
  label: 'Safety / Major',
};
const CLOSED: Presentation = {
  label: 'Fixed or dismissed',
  tone: 'success',
  icon: CircleCheck,
};

function groupByPriority(sortedFindings: Finding[]): FindingGroup[] {
  const groups = groupBy(sortedFindings, finding =>
    isHighPriority(finding) ? HIGH_PRIORITY : PRIORITIES[finding.priority],
  );
  return [...groups].map(([presentation, findings]) => ({
    ...presentation,
    findings,
  }));
}

/** The trade of the most urgent finding comes first. */
export function groupByTrade(sortedFindings: Finding[]): FindingGroup[] {
  const groups = groupBy(sortedFindings, finding => finding.trade);
  return [...groups].map(([trade, findings]) => ({
    label: trade,
    tone: 'neutral',
    icon: TRADE_ICONS[trade],
    findings,
  }));
}

export function groupFindings(
  { open, closed }: FindingsByState,
  grouping: Grouping,
): FindingGroup[] {
  const openGroups = (
    grouping === 'priority' ? groupByPriority(open) : groupByTrade(open)
  ).map(group => ({
    ...group,
    totalCost: formatTotalCost(group.findings),
  }));
  return closed.length > 0
    ? [...openGroups, { ...CLOSED, findings: closed }]
    : openGroups;
}
