import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findById } from '../../../shared/collections';
import { RefreshableList } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { Button, Disclaimer, EmptyState, SplitRow } from '../../../shared/ui';
import type { Ledger } from '../hooks/useLedger';
import { LedgerEntry } from './LedgerEntry';

export function LedgerList({ ledger }: { ledger: Ledger }): ReactElement {
  const navigation = useStackNavigation();
  const { homes, projects } = useRows();
  const hasProjects = projects.length > 0;

  const header = (
    <View className="-mt-2 pb-3">
      <SplitRow>
        <Button
          label={`Sort: ${ledger.sortLabel}`}
          variant="link"
          icon={ArrowUpDown}
          onPress={ledger.showSortMenu}
        />
        {homes.length > 1 && (
          <Button
            label={ledger.homeLabel}
            variant="link"
            icon={House}
            onPress={ledger.showHomeMenu}
          />
        )}
      </SplitRow>
      {ledger.projects.length > 0 && <Disclaimer />}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon={ClipboardList}
      title={hasProjects ? 'No projects here' : 'No projects yet'}
      message={
        hasProjects
          ? 'Try another filter, or add a project.'
          : 'Track a finding, enter past work or explore an idea.'
      }
    >
      <Button
        label="Add a project"
        onPress={() => navigation.navigate('Tabs', { screen: 'Add' })}
      />
    </EmptyState>
  );

  return (
    <RefreshableList
      data={ledger.projects}
      renderItem={({ item }) => (
        <LedgerEntry
          project={item}
          homeName={findById(homes, item.homeId)?.nickname}
        />
      )}
      ListHeaderComponent={hasProjects ? header : null}
      ListEmptyComponent={emptyState}
    />
  );
}
