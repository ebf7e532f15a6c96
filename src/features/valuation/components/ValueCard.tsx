import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../shared/api/errors';
import type { Home } from '../../../shared/api/types';
import { useSession } from '../../../shared/sync';
import { Card, CardSkeleton, ErrorState } from '../../../shared/ui';
import { useEstimates } from '../hooks/useEstimates';
import { EstimateCard } from './EstimateCard';
import { NoEstimateCard } from './NoEstimateCard';

export function ValueCard({ home }: { home: Home }): ReactElement {
  const { rowCache } = useSession();
  const { estimates, error } = useEstimates(home.id);
  const latestEstimate = estimates?.at(-1);

  if (home.purchasePrice === null || estimates?.length === 0) {
    return <NoEstimateCard home={home} />;
  }
  if (estimates && latestEstimate) {
    return (
      <EstimateCard
        home={home}
        estimates={estimates}
        latestEstimate={latestEstimate}
      />
    );
  }
  if (!error) {
    return <CardSkeleton blockHeight={160} />;
  }
  return (
    <Card>
      <ErrorState
        title="Couldn't load the estimate"
        message={getErrorMessage(error)}
        onRetry={() => rowCache.refetchResources(['estimates'])}
      />
    </Card>
  );
}
