import Clock from 'lucide-react-native/icons/clock';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import type { Project } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { useRows } from '../../../shared/sync';
import { listOptions, type Presentation, useDialogs } from '../../../shared/ui';
import {
  type LedgerFilter,
  type LedgerSort,
  listLedgerProjects,
} from '../domain/ledger';

const ALL_HOMES = { id: undefined, nickname: 'All homes' };

const SORTS: Record<LedgerSort, Omit<Presentation, 'tone'>> = {
  priority: { label: 'Priority', icon: TriangleAlert },
  updated: { label: 'Updated', icon: Clock },
  cost: { label: 'Cost', icon: DollarSign },
};

export interface Ledger {
  projects: Project[];
  sortLabel: string;
  homeLabel: string;
  showSortMenu(): void;
  showHomeMenu(): void;
}

export function useLedger(
  { status, homeId }: LedgerFilter,
  updateFilter: (changes: LedgerFilter) => void,
): Ledger {
  const { homes, projects } = useRows();
  const { showMenu } = useDialogs();
  const [sort, setSort] = useState<LedgerSort>('priority');
  const selectedHome = findById(homes, homeId) ?? ALL_HOMES;

  return {
    projects: useMemo(
      () =>
        listLedgerProjects(projects, { status, homeId: selectedHome.id }, sort),
      [projects, selectedHome.id, sort, status],
    ),
    sortLabel: SORTS[sort].label,
    homeLabel: selectedHome.nickname,
    showSortMenu: () =>
      showMenu(
        'Sort by',
        listOptions(SORTS).map(option => ({
          ...option,
          isSelected: option.value === sort,
          onSelect: () => setSort(option.value),
        })),
      ),
    showHomeMenu: () =>
      showMenu(
        'Show projects of',
        [ALL_HOMES, ...homes].map(home => ({
          label: home.nickname,
          icon: House,
          isSelected: home.id === selectedHome.id,
          onSelect: () => updateFilter({ homeId: home.id }),
        })),
      ),
  };
}
