import { AI_TIMEOUT_MS } from '../../../shared/api/client';
import type { Home } from '../../../shared/api/types';
import { getToday } from '../../../shared/format/dates';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSession } from '../../../shared/sync';
import { type Action, useAction, useDialogs } from '../../../shared/ui';

export function useRefreshEstimate(home: Home): Action {
  const navigation = useStackNavigation();
  const { api, rowCache, sender } = useSession();
  const { showConfirmation } = useDialogs();

  return useAction(async () => {
    if (home.purchasePrice === null) {
      showConfirmation({
        title: 'Add the purchase price',
        message: 'An estimate starts from what you paid for the home.',
        confirmLabel: 'Add price',
        onConfirm: () => navigation.navigate('HomeForm', { homeId: home.id }),
      });
      return;
    }
    await sender.flushEdits();
    await api.post(
      `/homes/${home.id}/estimate`,
      { asOf: getToday() },
      { timeout: AI_TIMEOUT_MS },
    );
    await rowCache.refetchResources(['estimates']);
  });
}
