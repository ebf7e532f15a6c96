import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Finding } from '../../../shared/api/types';
import { RefreshableList } from '../../../shared/layout';
import {
  Checkbox,
  EmptyState,
  FilterChips,
  getRowPosition,
  ListRow,
} from '../../../shared/ui';
import { isHighPriority } from '../../projects';
import { groupByTrade } from '../domain/findingGroups';
import type { FindingSelection } from '../hooks/useFindingSelection';
import { FindingSummary } from './FindingRow';

function PresetChips({
  findings,
  selectedFindings,
  selectFindings,
}: FindingSelection): ReactElement {
  const presets = [
    { label: 'None', findings: [] },
    { label: 'All', findings },
    ...[
      { label: 'High priority', findings: findings.filter(isHighPriority) },
      ...groupByTrade(findings),
    ].filter(group => group.findings.length > 0),
  ];
  const activePreset = presets.find(
    preset =>
      preset.findings.length === selectedFindings.length &&
      preset.findings.every(
        (finding, index) => finding === selectedFindings[index],
      ),
  );
  return (
    <FilterChips
      label="Select"
      options={presets.map(({ label }) => ({ label, value: label }))}
      value={activePreset?.label}
      onChange={label =>
        selectFindings(
          presets.find(preset => preset.label === label)?.findings ?? [],
        )
      }
    />
  );
}

interface FindingChecklistProps {
  selection: FindingSelection;
  /** Shown above the list. */
  children: ReactNode;
}

export function FindingChecklist({
  selection,
  children,
}: FindingChecklistProps): ReactElement {
  const { findings, selectedFindings, selectFindings } = selection;

  function toggleFinding(finding: Finding): void {
    const isSelected = selectedFindings.includes(finding);
    selectFindings(
      isSelected
        ? selectedFindings.filter(other => other !== finding)
        : [...selectedFindings, finding],
    );
  }

  const header = (
    <View className="gap-2 pb-2">
      {children}
      <PresetChips {...selection} />
    </View>
  );
  return (
    <RefreshableList
      data={findings}
      ListHeaderComponent={findings.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="No open findings"
          message="Everything here is fixed or dismissed."
        />
      }
      renderItem={({ item, index }) => (
        <ListRow
          role="checkbox"
          aria-checked={selectedFindings.includes(item)}
          onPress={() => toggleFinding(item)}
          {...getRowPosition(index, findings.length)}
        >
          <Checkbox isChecked={selectedFindings.includes(item)} />
          <FindingSummary finding={item} />
        </ListRow>
      )}
    />
  );
}
