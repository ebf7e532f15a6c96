import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NeedsConnection } from '../../../shared/layout';
import { useIsOnline } from '../../../shared/sync';
import { type Action, Button } from '../../../shared/ui';

export function RefreshEstimateButton({
  refresh,
}: {
  refresh: Action;
}): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        label="Refresh estimate"
        variant="link"
        icon={RefreshCw}
        isDisabled={!isOnline}
        isBusy={refresh.isRunning}
        onPress={refresh.run}
      />
      {!isOnline && (
        <View className="w-full pb-3">
          <NeedsConnection />
        </View>
      )}
    </>
  );
}
