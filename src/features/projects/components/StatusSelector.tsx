import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Project, ProjectStatus } from '../../../shared/api/types';
import { getToday } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import { useSession } from '../../../shared/sync';
import { Icon, Text, TONES, useDialogs } from '../../../shared/ui';
import { STATUS_OPTIONS, STATUSES } from '../domain/status';

export function StatusSelector({
  project,
}: {
  project: Project;
}): ReactElement {
  const { writer } = useSession();
  const { showMenu, showConfirmation } = useDialogs();
  const { label, tone } = STATUSES[project.status];

  function saveStatus(status: ProjectStatus): Promise<void> {
    const completedAt =
      status === 'complete' ? (project.completedAt ?? getToday()) : null;
    return writer.updateRow('projects', project, { status, completedAt });
  }

  async function selectStatus(status: ProjectStatus): Promise<void> {
    if (project.status !== 'complete' || status === 'complete') {
      await saveStatus(status);
      return;
    }
    showConfirmation({
      title: 'No longer complete?',
      message: `Its ${formatMoney(project.actualSpend)} will leave your total invested, and its completion date will be cleared.`,
      confirmLabel: `Move to ${STATUSES[status].label}`,
      onConfirm: () => saveStatus(status),
    });
  }

  function showStatusMenu(): void {
    showMenu(
      'Status',
      STATUS_OPTIONS.map(option => ({
        ...option,
        isSelected: option.value === project.status,
        onSelect: () => selectStatus(option.value),
      })),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={`Status: ${label}`}
      onPress={showStatusMenu}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5',
          TONES[tone].tint,
        )}
      >
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        <Icon icon={ChevronDown} tone={tone} size={16} />
      </View>
    </Pressable>
  );
}
