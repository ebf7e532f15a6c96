import type { ListRenderItemInfo } from '@shopify/flash-list';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/format/text';
import { RefreshableList } from '../../../shared/layout';
import {
  type StackNavigation,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import {
  getRowPosition,
  IconTile,
  listOptions,
  ListRow,
  type Presentation,
  type RowPosition,
  SectionHeader,
  Text,
} from '../../../shared/ui';
import { describeResult } from '../domain/describeResult';
import type { SearchResult } from '../domain/searchCache';

const KINDS: Record<SearchResult['kind'], Presentation> = {
  project: { label: 'Projects', tone: 'primary', icon: ClipboardList },
  finding: { label: 'Findings', tone: 'warning', icon: FileSearch },
  expense: { label: 'Expenses', tone: 'success', icon: Receipt },
  document: { label: 'Documents', tone: 'accent', icon: FileText },
};

function openResult(
  navigation: StackNavigation,
  { kind, id, projectId, page }: SearchResult,
): void {
  switch (kind) {
    case 'project':
      return navigation.navigate('ProjectDetail', { projectId: id });
    case 'finding':
      return navigation.navigate('FindingDetail', { findingId: id });
    case 'expense':
      return navigation.navigate('ExpenseForm', {
        projectId: projectId ?? '',
        expenseId: id,
      });
    case 'document':
      return navigation.navigate('DocumentViewer', {
        documentId: id,
        page: page ?? undefined,
      });
  }
}

function ResultRow({
  result,
  ...position
}: RowPosition & { result: SearchResult }): ReactElement {
  const navigation = useStackNavigation();
  const { icon, tone } = KINDS[result.kind];
  const description = describeResult(result, useRows());
  return (
    <ListRow {...position} onPress={() => openResult(navigation, result)}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {result.title}
        </Text>
        {result.snippet.length > 0 && (
          <Text variant="detail" numberOfLines={3}>
            {result.snippet.map(({ text, isMatch }, index) => (
              <Text
                key={index}
                variant={isMatch ? 'label' : 'detail'}
                tone={isMatch ? 'foreground' : 'neutral'}
              >
                {text}
              </Text>
            ))}
          </Text>
        )}
        {description !== '' && (
          <Text
            variant="caption"
            tone="neutral"
            numberOfLines={1}
            className="pt-0.5"
          >
            {description}
          </Text>
        )}
      </View>
    </ListRow>
  );
}

interface ListItem {
  id: string;
  result: SearchResult;
  position: RowPosition;
  groupTitle: string;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return (
    <View>
      {item.position.isFirst && <SectionHeader title={item.groupTitle} />}
      <ResultRow result={item.result} {...item.position} />
    </View>
  );
}

export function ResultList({
  results,
}: {
  results: SearchResult[];
}): ReactElement {
  const items = listOptions(KINDS).flatMap(({ value: kind, label }) => {
    const group = results.filter(result => result.kind === kind);
    return group.map((result, index) => ({
      // A project can have the same id as its finding.
      id: `${kind}/${result.id}`,
      result,
      position: getRowPosition(index, group.length),
      groupTitle: joinDetails(label, String(group.length)),
    }));
  });
  return (
    <RefreshableList
      data={items}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
    />
  );
}
