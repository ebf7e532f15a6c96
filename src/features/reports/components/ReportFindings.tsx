import { useIsFetching } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { queryKeys } from '../../../shared/api/queryKeys';
import type { Report } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import {
  Button,
  Chip,
  ChipGroup,
  Disclaimer,
  EmptyState,
  RowsSkeleton,
  SplitRow,
  Text,
} from '../../../shared/ui';
import type { Grouping } from '../domain/findingGroups';
import { useReportFindings } from '../hooks/useFindings';
import { useReportActions } from '../hooks/useReportActions';
import { FindingList } from './FindingList';
import { ReportNotices } from './ReportNotices';
import { ReportSummaryCard } from './ReportSummaryCard';

function ReportFooter({ report }: { report: Report }): ReactElement {
  const { openDocument, addFinding } = useReportActions(report);
  const method =
    report.analysisProvider === 'chat_model'
      ? 'An AI model read this report.'
      : "Lintel's built-in rules read this report, without an AI model.";
  return (
    <View className="gap-1 pt-5">
      <Text variant="detail" tone="neutral" className="text-center">
        {method} An automatic reading can miss things, so look through the
        report too.
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button
          label="Open the report"
          variant="link"
          icon={FileText}
          onPress={openDocument}
        />
        <Button
          label="Add a finding"
          variant="link"
          icon={Plus}
          onPress={addFinding}
        />
      </View>
    </View>
  );
}

function NoFindings({ report }: { report: Report }): ReactElement {
  const { loadError } = useRows();
  const isFetching =
    useIsFetching({ queryKey: queryKeys.list('findings') }) > 0;
  // A report can be fetched as ready before its findings have arrived.
  if (report.findingCount > 0 && (isFetching || loadError)) {
    return <RowsSkeleton />;
  }
  return (
    <EmptyState
      icon={FileCheck}
      title="No findings detected"
      message="Nothing in this file reads like a problem to fix."
    />
  );
}

export function ReportFindings({ report }: { report: Report }): ReactElement {
  const navigation = useStackNavigation();
  const findings = useReportFindings(report.id);
  const [grouping, setGrouping] = useState<Grouping>('priority');

  const header = (
    <View className="gap-3">
      <ReportSummaryCard report={report} findings={findings} />
      <ReportNotices report={report} />
      {findings.open.length + findings.closed.length > 0 && <Disclaimer />}
      {findings.open.length > 0 && (
        <SplitRow className="-my-1">
          <ChipGroup>
            <Chip
              label="Priority"
              isSelected={grouping === 'priority'}
              onPress={() => setGrouping('priority')}
            />
            <Chip
              label="Trade"
              isSelected={grouping === 'trade'}
              onPress={() => setGrouping('trade')}
            />
          </ChipGroup>
          <Button
            label="Repair request"
            variant="link"
            icon={Send}
            onPress={() =>
              navigation.navigate('RepairRequest', { reportId: report.id })
            }
          />
        </SplitRow>
      )}
    </View>
  );

  return (
    <FindingList
      findings={findings}
      grouping={grouping}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoFindings report={report} />}
      ListFooterComponent={<ReportFooter report={report} />}
    />
  );
}
