import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useMemo } from 'react';
import { StackScreen } from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Disclaimer, EmptyState } from '../../../shared/ui';
import { FindingList } from '../components/FindingList';
import { useOpenHighPriorityFindings } from '../hooks/useFindings';

export function HighPriorityFindingsScreen({
  route,
}: ScreenProps<'HighPriorityFindings'>): ReactElement {
  const open = useOpenHighPriorityFindings(route.params.homeId);
  const findings = useMemo(() => ({ open, closed: [] }), [open]);
  return (
    <StackScreen>
      <FindingList
        findings={findings}
        grouping="priority"
        ListHeaderComponent={open.length > 0 ? <Disclaimer /> : null}
        ListEmptyComponent={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title="Nothing urgent"
            message="Every safety and major finding is fixed or dismissed."
          />
        }
      />
    </StackScreen>
  );
}
