import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Priority } from '../../../shared/api/types';
import { listOptions, type Presentation } from '../../../shared/ui';

/** Declared from most to least urgent. */
export const PRIORITIES: Record<Priority, Presentation> = {
  safety: { label: 'Safety', tone: 'destructive', icon: TriangleAlert },
  major: { label: 'Major', tone: 'warning', icon: OctagonAlert },
  moderate: { label: 'Moderate', tone: 'caution', icon: CircleAlert },
  minor: { label: 'Minor', tone: 'primary', icon: Wrench },
  monitor: { label: 'Monitor', tone: 'neutral', icon: Eye },
};

export const PRIORITY_OPTIONS = listOptions(PRIORITIES);

const PRIORITY_ORDER = Object.keys(PRIORITIES);

interface Prioritized {
  priority: Priority;
}

/** Comparator that sorts the most urgent first. */
export function comparePriority(left: Prioritized, right: Prioritized): number {
  return (
    PRIORITY_ORDER.indexOf(left.priority) -
    PRIORITY_ORDER.indexOf(right.priority)
  );
}

export function isHighPriority({ priority }: Prioritized): boolean {
  return priority === 'safety' || priority === 'major';
}
