import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Finding, Report } from '../../../shared/api/types';
import { groupBy } from '../../../shared/collections';
import { formatDate } from '../../../shared/format/dates';
import { formatCount } from '../../../shared/format/text';
import { Card, Icon, IconButton, Text, TONES } from '../../../shared/ui';
import { PRIORITIES } from '../../projects';
import { type FindingsByState, formatTotalCost } from '../domain/findings';
import { useHomeReports } from '../hooks/useHomeReports';
import { useReportActions } from '../hooks/useReportActions';

/** Decorative: the section headers below give the same counts as text. */
function PriorityBar({ findings }: { findings: Finding[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1 pt-2.5">
      {[...groupBy(findings, finding => finding.priority)].map(
        ([priority, group]) => (
          <View
            key={priority}
            className={clsx(
              'h-2 min-w-2 rounded-full',
              TONES[PRIORITIES[priority].tone].fill,
            )}
            style={{ flexGrow: group.length }}
          />
        ),
      )}
    </View>
  );
}

interface ReportSummaryCardProps {
  report: Report;
  findings: FindingsByState;
}

export function ReportSummaryCard({
  report,
  findings: { open, closed },
}: ReportSummaryCardProps): ReactElement {
  const { showReportList } = useHomeReports(report.homeId);
  const { showReportMenu } = useReportActions(report);
  const findingCount = formatCount(
    open.length,
    closed.length > 0 ? 'open finding' : 'finding',
  );

  return (
    <Card>
      <View className="-mb-2 -mr-2 -mt-3 flex-row items-center justify-between">
        <Pressable
          role="button"
          onPress={showReportList}
          className="min-h-11 shrink flex-row items-center gap-1.5 active:opacity-60"
        >
          <Text variant="section" tone="neutral" className="shrink">
            Inspected {formatDate(report.inspectionDate)}
          </Text>
          <Icon icon={ChevronDown} size={15} />
        </Pressable>
        <IconButton
          label="Report options"
          icon={Ellipsis}
          tone="neutral"
          onPress={showReportMenu}
        />
      </View>
      {open.length > 0 && (
        <Text variant="title" isAmount>
          {formatTotalCost(open)}
        </Text>
      )}
      <Text variant="detail" tone="neutral">
        {findingCount} from {formatCount(report.pageCount, 'page')}
      </Text>
      {open.length > 0 && <PriorityBar findings={open} />}
    </Card>
  );
}
