import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../shared/api/types';
import { formatDate } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { joinDetails } from '../../../shared/format/text';
import { SyncBadge } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { Badge, Card, SplitRow, Text } from '../../../shared/ui';
import { formatEstimate } from '../domain/budget';
import { PRIORITIES } from '../domain/priority';
import { STATUSES } from '../domain/status';
import { SpendBar } from './SpendBar';

interface LedgerEntryProps {
  project: Project;
  homeName: string | undefined;
}

export const LedgerEntry = memo(function LedgerEntryCard({
  project,
  homeName,
}: LedgerEntryProps): ReactElement {
  const navigation = useStackNavigation();
  const { label, tone } = STATUSES[project.status];
  const estimate = formatEstimate(project);
  const hasSpend = project.actualSpend > 0;
  const detail = project.completedAt
    ? formatDate(project.completedAt)
    : PRIORITIES[project.priority].label;

  return (
    <View className="pb-3">
      <Card
        onPress={() =>
          navigation.navigate('ProjectDetail', { projectId: project.id })
        }
        className="gap-2"
      >
        <View>
          <View className="flex-row items-start gap-3">
            <Text variant="cardTitle" className="flex-1">
              {project.title}
            </Text>
            <Badge label={label} tone={tone} />
          </View>
          <Text variant="detail" tone="neutral">
            {joinDetails(homeName, detail)}
          </Text>
        </View>
        <SplitRow>
          <Text variant="detail" tone="neutral" isAmount>
            {estimate ? `Est. ${estimate}` : 'No estimate'}
          </Text>
          <Text
            variant={hasSpend ? 'label' : 'detail'}
            tone={hasSpend ? 'foreground' : 'neutral'}
            isAmount
          >
            {formatMoney(project.actualSpend)} spent
          </Text>
        </SplitRow>
        <SpendBar project={project} />
        <SyncBadge resource="projects" rowId={project.id} />
      </Card>
    </View>
  );
});
