import CircleUser from 'lucide-react-native/icons/circle-user';
import Search from 'lucide-react-native/icons/search';
import { Fragment, type ReactElement } from 'react';
import { DocumentsTab } from '../../features/documents';
import { HomeSwitcher, useSelectedHome } from '../../features/homes';
import { ReportTab } from '../../features/reports';
import { RowsBoundary, TabScreen, TabTitle } from '../../shared/layout';
import {
  type HomeSection,
  type TabScreenProps,
  useStackNavigation,
} from '../../shared/navigation/routes';
import {
  CardSkeleton,
  IconButton,
  type Option,
  RowsSkeleton,
  SegmentedControl,
} from '../../shared/ui';
import { OverviewTab } from '../components/OverviewTab';

const SECTIONS: Option<HomeSection>[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'report', label: 'Inspection Report' },
  { value: 'documents', label: 'Documents' },
];

export function HomeScreen({
  navigation,
  route,
}: TabScreenProps<'Home'>): ReactElement {
  const stackNavigation = useStackNavigation();
  const { home } = useSelectedHome();
  const section = route.params?.section ?? 'overview';

  const skeleton = (
    <>
      {section !== 'documents' && (
        <CardSkeleton blockHeight={section === 'overview' ? 160 : undefined} />
      )}
      <RowsSkeleton />
    </>
  );
  return (
    <TabScreen
      title={
        home ? (
          <HomeSwitcher home={home} />
        ) : (
          <TabTitle title="Home" subtitle="" />
        )
      }
      actions={
        <>
          <IconButton
            label="Search"
            icon={Search}
            onPress={() => stackNavigation.navigate('Search')}
          />
          <IconButton
            label="Account"
            icon={CircleUser}
            onPress={() => stackNavigation.navigate('Account')}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      }
    >
      <RowsBoundary skeleton={skeleton}>
        {home && (
          <Fragment key={home.id}>
            {section === 'overview' && <OverviewTab home={home} />}
            {section === 'report' && <ReportTab homeId={home.id} />}
            {section === 'documents' && <DocumentsTab homeId={home.id} />}
          </Fragment>
        )}
      </RowsBoundary>
    </TabScreen>
  );
}
