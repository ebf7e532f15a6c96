import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { formatMoney } from '../../../shared/format/money';
import { formatCount, joinDetails } from '../../../shared/format/text';
import { RowsBoundary, TabScreen, TabTitle } from '../../../shared/layout';
import {
  type TabScreenProps,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import {
  ALL_OPTION,
  CardSkeleton,
  FilterChips,
  IconButton,
} from '../../../shared/ui';
import { LedgerList } from '../components/LedgerList';
import { sumSpend } from '../domain/budget';
import { STATUS_OPTIONS } from '../domain/status';
import { useLedger } from '../hooks/useLedger';

const FILTER_OPTIONS = [ALL_OPTION, ...STATUS_OPTIONS];

const SKELETON = Array.from({ length: 4 }, (_, index) => (
  <CardSkeleton key={index} />
));

export function LedgerScreen({
  navigation,
  route,
}: TabScreenProps<'Ledger'>): ReactElement {
  const stackNavigation = useStackNavigation();
  const { isLoaded } = useRows();
  const filter = route.params ?? {};
  const ledger = useLedger(filter, navigation.setParams);
  const summary = joinDetails(
    formatCount(ledger.projects.length, 'project'),
    `${formatMoney(sumSpend(ledger.projects))} spent`,
  );

  return (
    <TabScreen
      title={<TabTitle title="Ledger" subtitle={isLoaded ? summary : ''} />}
      actions={
        <IconButton
          label="Search"
          icon={Search}
          onPress={() => stackNavigation.navigate('Search')}
        />
      }
      toolbar={
        <FilterChips
          label="Status"
          options={FILTER_OPTIONS}
          value={filter.status ?? 'all'}
          onChange={value =>
            navigation.setParams({
              status: value === 'all' ? undefined : value,
            })
          }
        />
      }
    >
      <RowsBoundary skeleton={SKELETON}>
        <LedgerList key={filter.status} ledger={ledger} />
      </RowsBoundary>
    </TabScreen>
  );
}
