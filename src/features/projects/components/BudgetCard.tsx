import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../shared/api/types';
import { formatMoney } from '../../../shared/format/money';
import { Card, Disclaimer, Text } from '../../../shared/ui';
import { formatEstimate } from '../domain/budget';
import { SpendBar } from './SpendBar';

export function BudgetCard({ project }: { project: Project }): ReactElement {
  const estimate = formatEstimate(project);
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2">
          <View accessible>
            <Text variant="caption" tone="neutral">
              Actual spend
            </Text>
            <Text variant="display" isAmount>
              {formatMoney(project.actualSpend)}
            </Text>
          </View>
          <View accessible className="max-w-full pb-0.5">
            <Text variant="caption" tone="neutral">
              Estimated
            </Text>
            <Text
              variant="cardTitle"
              tone={estimate ? 'foreground' : 'neutral'}
              isAmount
            >
              {estimate ?? 'No estimate'}
            </Text>
          </View>
        </View>
        <SpendBar project={project} />
      </Card>
      {estimate !== null && <Disclaimer />}
    </>
  );
}
