import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Finding } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { formatDate } from '../../../shared/format/dates';
import { formatMoneyRange } from '../../../shared/format/money';
import {
  DeletedState,
  RefreshableContent,
  StackScreen,
  SyncBadge,
} from '../../../shared/layout';
import { HeaderButton } from '../../../shared/navigation/HeaderButton';
import {
  type ScreenProps,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import {
  Badge,
  Button,
  Disclaimer,
  Icon,
  Notice,
  StatCard,
  Text,
} from '../../../shared/ui';
import { PRIORITIES } from '../../projects';
import { EvidenceSection } from '../components/EvidenceSection';
import { isAddedByOwner } from '../domain/findings';
import {
  type FindingActions,
  useFindingActions,
} from '../hooks/useFindingActions';

interface FindingProps {
  finding: Finding;
}

function MainAction({
  finding,
  actions,
}: FindingProps & { actions: FindingActions }): ReactElement {
  const navigation = useStackNavigation();
  const { addToLedger, restore } = actions;
  const { projectId } = finding;

  if (projectId !== null) {
    return (
      <Button
        label="Open project"
        icon={ClipboardList}
        onPress={() =>
          navigation.navigate('ProjectDetail', { projectId }, { pop: true })
        }
      />
    );
  }
  if (finding.isDismissed) {
    return (
      <Button
        label="Restore finding"
        variant="secondary"
        icon={RotateCcw}
        onPress={restore.run}
      />
    );
  }
  return <Button label="Add to ledger" icon={Plus} onPress={addToLedger.run} />;
}

function FindingLabels({ finding }: FindingProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Badge {...PRIORITIES[finding.priority]} />
      {finding.projectId !== null && <Badge label="Tracked" tone="success" />}
      {isAddedByOwner(finding) && <Badge label="Added by you" tone="neutral" />}
      {finding.location !== null && (
        <View className="max-w-full flex-row items-center gap-1">
          <Icon icon={MapPin} size={15} />
          <Text variant="detail" tone="neutral" className="shrink">
            {finding.location}
          </Text>
        </View>
      )}
    </View>
  );
}

function FindingDetail({ finding }: FindingProps): ReactElement {
  const { projects, reports } = useRows();
  const report = findById(reports, finding.reportId);
  const fixedDate = findById(projects, finding.projectId)?.completedAt ?? null;
  const actions = useFindingActions(finding);
  const isFromReport = !isAddedByOwner(finding);

  return (
    <StackScreen footer={<MainAction finding={finding} actions={actions} />}>
      <HeaderButton label="Finding options" onPress={actions.showFindingMenu} />
      <RefreshableContent>
        {finding.isDismissed && (
          <Notice
            tone="neutral"
            icon={CircleCheck}
            title="Dismissed"
            message="It no longer counts toward your totals."
          />
        )}
        {fixedDate !== null && (
          <Notice
            tone="success"
            icon={CircleCheck}
            title={`Fixed on ${formatDate(fixedDate)}`}
          />
        )}
        <FindingLabels finding={finding} />
        <Text role="heading" variant="title">
          {finding.title}
        </Text>
        <SyncBadge resource="findings" rowId={finding.id} />
        {finding.explanation !== '' && (
          <Text selectable>{finding.explanation}</Text>
        )}
        <View className="flex-row flex-wrap gap-3">
          <StatCard
            label="Estimated cost"
            value={formatMoneyRange(finding.costLow, finding.costHigh)}
          />
          <StatCard label="Who to call" value={finding.trade} />
        </View>
        <Disclaimer
          preface={
            isFromReport
              ? 'Prices are US averages unless the report gives one.'
              : undefined
          }
        />
        {isFromReport && report && (
          <EvidenceSection finding={finding} documentId={report.documentId} />
        )}
      </RefreshableContent>
    </StackScreen>
  );
}

export function FindingDetailScreen({
  route,
}: ScreenProps<'FindingDetail'>): ReactElement {
  const finding = findById(useRows().findings, route.params.findingId);
  return finding ? (
    <FindingDetail finding={finding} />
  ) : (
    <DeletedState noun="finding" />
  );
}
