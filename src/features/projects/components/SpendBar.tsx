import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../shared/api/types';
import { formatMoney } from '../../../shared/format/money';
import { ProgressBar, Text } from '../../../shared/ui';
import { getOverspend } from '../domain/budget';

export function SpendBar({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const { actualSpend, estHigh, status } = project;
  if (actualSpend === 0 || estHigh === null) {
    return null;
  }
  const overspend = getOverspend(project);
  const toneWithinEstimate = status === 'complete' ? 'success' : 'primary';
  return (
    <View className="gap-1.5">
      <ProgressBar
        label="Spend against the estimate"
        fraction={actualSpend / estHigh}
        tone={overspend > 0 ? 'destructive' : toneWithinEstimate}
      />
      {overspend > 0 && (
        <Text variant="badge" tone="destructive">
          {formatMoney(overspend)} over the estimate
        </Text>
      )}
    </View>
  );
}
