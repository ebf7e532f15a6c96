import FileSearch from 'lucide-react-native/icons/file-search';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSelectedHome } from '../../features/homes';
import {
  NEEDS_CONNECTION,
  RowsBoundary,
  ScrollContent,
  TabScreen,
  TabTitle,
} from '../../shared/layout';
import { useStackNavigation } from '../../shared/navigation/routes';
import { useIsOnline } from '../../shared/sync';
import { ActionCard, IconTile, RowsSkeleton, Text } from '../../shared/ui';

export function AddScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { home } = useSelectedHome();
  const isOnline = useIsOnline();

  return (
    <TabScreen
      title={
        <TabTitle title="Add" subtitle={home ? `To ${home.nickname}` : ''} />
      }
    >
      <RowsBoundary skeleton={<RowsSkeleton rowCount={3} />}>
        <ScrollContent>
          <Pressable
            role="button"
            onPress={() => navigation.navigate('ImportReport')}
            className="gap-4 rounded-2xl bg-action p-5 active:opacity-80"
          >
            <IconTile icon={FileSearch} tone="inverse" size="medium" />
            <View className="gap-1">
              <Text variant="heading" tone="inverse">
                Import report
              </Text>
              <Text tone="inverse">
                {isOnline
                  ? 'Turn your inspection into a ranked list of what to fix, who to call and what it may cost.'
                  : NEEDS_CONNECTION}
              </Text>
            </View>
          </Pressable>
          <ActionCard
            icon={PencilLine}
            tone="success"
            title="Enter project"
            description="Planned, under way or done years ago"
            onPress={() => navigation.navigate('ProjectForm', {})}
          />
          <ActionCard
            icon={Sparkles}
            tone="accent"
            title="Explore idea"
            description={
              isOnline ? 'Compare approaches and rough costs' : NEEDS_CONNECTION
            }
            onPress={() => navigation.navigate('ExploreIdea')}
          />
        </ScrollContent>
      </RowsBoundary>
    </TabScreen>
  );
}
