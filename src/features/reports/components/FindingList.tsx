import type { FlashListProps, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import type { Finding } from '../../../shared/api/types';
import { joinDetails } from '../../../shared/format/text';
import { RefreshableList } from '../../../shared/layout';
import {
  getRowPosition,
  type RowPosition,
  SectionHeader,
} from '../../../shared/ui';
import {
  type FindingGroup,
  groupFindings,
  type Grouping,
} from '../domain/findingGroups';
import type { FindingsByState } from '../domain/findings';
import { FindingRow } from './FindingRow';

type ListItem =
  | { type: 'header'; id: string; group: FindingGroup }
  | { type: 'finding'; id: string; finding: Finding; position: RowPosition };

function listGroupItems(group: FindingGroup): ListItem[] {
  const rows = group.findings.map((finding, index): ListItem => ({
    type: 'finding',
    id: finding.id,
    finding,
    position: getRowPosition(index, group.findings.length),
  }));
  return [{ type: 'header', id: group.label, group }, ...rows];
}

function renderItem({
  item,
  index,
}: ListRenderItemInfo<ListItem>): ReactElement {
  if (item.type === 'finding') {
    return <FindingRow finding={item.finding} {...item.position} />;
  }
  const { label, findings, totalCost, tone, icon } = item.group;
  return (
    <View className={index === 0 ? 'pt-0' : 'pt-2'}>
      <SectionHeader
        title={joinDetails(label, String(findings.length))}
        detail={totalCost}
        tone={tone}
        icon={icon}
      />
    </View>
  );
}

interface FindingListProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  findings: FindingsByState;
  grouping: Grouping;
}

export function FindingList({
  findings,
  grouping,
  ...listProps
}: FindingListProps): ReactElement {
  const items = useMemo(
    () => groupFindings(findings, grouping).flatMap(listGroupItems),
    [findings, grouping],
  );
  return (
    <RefreshableList
      data={items}
      renderItem={renderItem}
      getItemType={item => item.type}
      {...listProps}
    />
  );
}
