import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Finding } from '../../../shared/api/types';
import { formatMoneyRange } from '../../../shared/format/money';
import { SyncBadge } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import {
  Badge,
  IconTile,
  ListRow,
  type RowPosition,
  SplitRow,
  Text,
} from '../../../shared/ui';
import { PRIORITIES } from '../../projects';
import { TRADE_ICONS } from '../domain/trades';

export function FindingSummary({
  finding,
}: {
  finding: Finding;
}): ReactElement {
  const priority = PRIORITIES[finding.priority];
  return (
    <View className="flex-1">
      <Text variant="cardTitle">{finding.title}</Text>
      <Text variant="detail" tone="neutral">
        <Text variant="label" tone={priority.tone}>
          {priority.label}
        </Text>
        {` · ${finding.trade}`}
      </Text>
      <SplitRow className="min-h-6">
        <Text variant="detail" isAmount>
          {formatMoneyRange(finding.costLow, finding.costHigh)}
        </Text>
        <Text variant="detail" tone="neutral" className="max-w-full grow">
          {finding.location}
        </Text>
        {finding.projectId !== null && <Badge label="Tracked" tone="success" />}
        {finding.isDismissed && <Badge label="Dismissed" tone="neutral" />}
      </SplitRow>
      <SyncBadge resource="findings" rowId={finding.id} />
    </View>
  );
}

export const FindingRow = memo(function FindingListRow({
  finding,
  ...position
}: RowPosition & { finding: Finding }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ListRow
      {...position}
      onPress={() =>
        navigation.navigate('FindingDetail', { findingId: finding.id })
      }
    >
      <IconTile
        icon={TRADE_ICONS[finding.trade]}
        tone={
          finding.isDismissed ? 'neutral' : PRIORITIES[finding.priority].tone
        }
      />
      <FindingSummary finding={finding} />
    </ListRow>
  );
});
