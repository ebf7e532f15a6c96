import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';
import { formatCount } from '../../../shared/format/text';
import { NeedsConnection, StackScreen } from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useIsOnline } from '../../../shared/sync';
import {
  Button,
  Checkbox,
  Disclaimer,
  SplitRow,
  Text,
} from '../../../shared/ui';
import { isHighPriority } from '../../projects';
import { FindingChecklist } from '../components/FindingChecklist';
import { formatTotalCost } from '../domain/findings';
import { useReportFindings } from '../hooks/useFindings';
import { useFindingSelection } from '../hooks/useFindingSelection';

export function RepairRequestScreen({
  navigation,
  route,
}: ScreenProps<'RepairRequest'>): ReactElement {
  const { reportId } = route.params;
  const isOnline = useIsOnline();
  const { open } = useReportFindings(reportId);
  const selection = useFindingSelection(open, open.filter(isHighPriority));
  const [shouldIncludeCosts, setShouldIncludeCosts] = useState(true);
  const { selectedFindings } = selection;

  function openPreview(): void {
    const findingIds = selectedFindings.map(finding => finding.id);
    navigation.navigate('RepairRequestPreview', {
      reportId,
      findingIds,
      includeCosts: shouldIncludeCosts,
    });
  }

  const footer = (
    <>
      <Pressable
        role="checkbox"
        aria-checked={shouldIncludeCosts}
        onPress={() => setShouldIncludeCosts(!shouldIncludeCosts)}
        className="-mt-2 min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <Checkbox isChecked={shouldIncludeCosts} />
        <SplitRow className="flex-1">
          <Text variant="label">Include costs</Text>
          <Text variant="detail" tone="neutral" isAmount>
            {formatTotalCost(selectedFindings)}
          </Text>
        </SplitRow>
      </Pressable>
      {!isOnline && <NeedsConnection />}
      <Button
        label={`Preview ${formatCount(selectedFindings.length, 'item')}`}
        isDisabled={!isOnline || selectedFindings.length === 0}
        onPress={openPreview}
      />
    </>
  );
  return (
    <StackScreen footer={footer}>
      <FindingChecklist selection={selection}>
        <Text tone="neutral">
          Make a PDF for a contractor or seller, with the evidence for each
          item. Your address is left out.
        </Text>
        <Disclaimer />
      </FindingChecklist>
    </StackScreen>
  );
}
