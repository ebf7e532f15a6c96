import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Estimate, Home } from '../../../shared/api/types';
import { formatDate } from '../../../shared/format/dates';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { Badge, Button, Card, SplitRow, Text } from '../../../shared/ui';
import { listValuePoints, type ValuePoint } from '../domain/chart';
import { formatValueRange, getChangePercent } from '../domain/estimate';
import { useRefreshEstimate } from '../hooks/useRefreshEstimate';
import { EstimateNotes } from './EstimateNotes';
import { RefreshEstimateButton } from './RefreshEstimateButton';
import { ValueChart } from './ValueChart';

function ChangeBadge({
  estimate,
}: {
  estimate: Estimate;
}): ReactElement | null {
  const percent = getChangePercent(estimate);
  if (!percent) {
    return null;
  }
  return percent > 0 ? (
    <Badge
      label={`${percent}% since purchase`}
      tone="success"
      icon={TrendingUp}
    />
  ) : (
    <Badge
      label={`−${-percent}% since purchase`}
      tone="warning"
      icon={TrendingDown}
    />
  );
}

interface EstimateCardProps {
  home: Home;
  estimates: Estimate[];
  latestEstimate: Estimate;
}

export function EstimateCard({
  home,
  estimates,
  latestEstimate,
}: EstimateCardProps): ReactElement {
  const navigation = useStackNavigation();
  const refresh = useRefreshEstimate(home);
  const valuePoints = useMemo(
    () => listValuePoints(home, estimates),
    [estimates, home],
  );
  const [touchedPoint, setTouchedPoint] = useState<ValuePoint | null>(null);

  return (
    <Card className="gap-2.5">
      <View>
        <SplitRow className="min-h-6">
          <Text variant="section" tone="neutral">
            Estimated value
          </Text>
          <ChangeBadge estimate={latestEstimate} />
        </SplitRow>
        <Text variant="display" isAmount>
          {formatValueRange(touchedPoint ?? latestEstimate)}
        </Text>
        <Text variant="detail" tone="neutral">
          {touchedPoint?.isPurchase ? 'Bought' : 'As of'}{' '}
          {formatDate(touchedPoint?.date ?? latestEstimate.asOf)}
        </Text>
      </View>
      <ValueChart valuePoints={valuePoints} onTouchPoint={setTouchedPoint} />
      <EstimateNotes home={home} estimate={latestEstimate} />
      <View className="-mb-4 flex-row flex-wrap items-start justify-between gap-x-3 border-t border-border">
        <Button
          label="How this is worked out"
          variant="link"
          onPress={() =>
            navigation.navigate('ValueBreakdown', { homeId: home.id })
          }
        />
        <RefreshEstimateButton refresh={refresh} />
      </View>
    </Card>
  );
}
