import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { Home } from '../../../shared/api/types';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useIsOnline } from '../../../shared/sync';
import { Button, Card, IconTile, Text } from '../../../shared/ui';
import { useRefreshEstimate } from '../hooks/useRefreshEstimate';
import { RefreshEstimateButton } from './RefreshEstimateButton';

export function NoEstimateCard({ home }: { home: Home }): ReactElement {
  const navigation = useStackNavigation();
  const refresh = useRefreshEstimate(home);
  const hasPrice = home.purchasePrice !== null;
  const canEstimate = useIsOnline() && hasPrice;

  const requestFirstEstimate = useEffectEvent(refresh.run);
  useEffect(() => {
    if (canEstimate) {
      void requestFirstEstimate();
    }
  }, [canEstimate]);

  return (
    <Card>
      <View className="-mb-2 items-center gap-3 pt-3">
        <IconTile icon={ChartSpline} size="medium" />
        <Text variant="cardTitle" className="px-6 text-center">
          {hasPrice
            ? 'Your first estimate will appear here.'
            : 'Add purchase price to start tracking value.'}
        </Text>
        <View className="max-w-full items-center gap-1">
          {!hasPrice && (
            <Button
              label="Add purchase price"
              onPress={() =>
                navigation.navigate('HomeForm', { homeId: home.id })
              }
            />
          )}
          <RefreshEstimateButton refresh={refresh} />
        </View>
      </View>
    </Card>
  );
}
