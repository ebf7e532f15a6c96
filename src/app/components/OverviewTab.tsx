import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { getTotalInvested, STATUS_OPTIONS } from '../../features/projects';
import { HighPriorityNotice } from '../../features/reports';
import { ValueCard } from '../../features/valuation';
import type { Home, ProjectStatus } from '../../shared/api/types';
import { formatMoney } from '../../shared/format/money';
import { RefreshableContent } from '../../shared/layout';
import { useStackNavigation } from '../../shared/navigation/routes';
import { useRows } from '../../shared/sync';
import { Card, Disclaimer, StatCard, Text } from '../../shared/ui';

export function OverviewTab({ home }: { home: Home }): ReactElement {
  const navigation = useStackNavigation();
  const projects = useRows().projects.filter(
    project => project.homeId === home.id,
  );

  function openLedger(status: ProjectStatus): void {
    navigation.navigate('Tabs', {
      screen: 'Ledger',
      params: { status, homeId: home.id },
    });
  }

  return (
    <RefreshableContent>
      <ValueCard home={home} />
      <Disclaimer />
      <HighPriorityNotice homeId={home.id} />
      <View className="flex-row flex-wrap gap-3">
        <StatCard
          label="Purchase price"
          value={
            home.purchasePrice === null
              ? 'Not set'
              : formatMoney(home.purchasePrice)
          }
          onPress={() => navigation.navigate('HomeForm', { homeId: home.id })}
        />
        <StatCard
          label="Total invested"
          value={formatMoney(getTotalInvested(projects, home.id))}
          onPress={() => openLedger('complete')}
        />
      </View>
      <Card className="flex-row flex-wrap justify-between gap-y-3">
        {STATUS_OPTIONS.map(({ value, label, tone }) => (
          <Pressable
            key={value}
            role="button"
            onPress={() => openLedger(value)}
            className="min-h-11 min-w-11 items-center active:opacity-60"
          >
            <Text variant="heading" tone={tone} isAmount>
              {projects.filter(project => project.status === value).length}
            </Text>
            <Text variant="caption" tone="neutral">
              {label}
            </Text>
          </Pressable>
        ))}
      </Card>
    </RefreshableContent>
  );
}
