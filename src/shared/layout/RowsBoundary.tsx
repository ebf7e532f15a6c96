import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from '../api/errors';
import { useRows, useSession } from '../sync';
import { ErrorState, useAction } from '../ui';
import { ScrollContent } from './ScrollContent';

interface RowsBoundaryProps {
  skeleton: ReactNode;
  children: ReactNode;
}

/** Shows `children` once the user's rows have been fetched or restored. */
export function RowsBoundary({
  skeleton,
  children,
}: RowsBoundaryProps): ReactElement {
  const { isLoaded, loadError } = useRows();
  const { rowCache } = useSession();
  const retry = useAction(() => rowCache.refetchResources());

  if (isLoaded) {
    return <>{children}</>;
  }
  if (!loadError) {
    return <ScrollContent scrollEnabled={false}>{skeleton}</ScrollContent>;
  }
  return (
    <ScrollContent>
      <ErrorState
        title="Couldn't load your homes"
        message={getErrorMessage(loadError)}
        onRetry={retry.run}
        isRetrying={retry.isRunning}
      />
    </ScrollContent>
  );
}
