import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../shared/api/errors';
import { NEEDS_CONNECTION, ScrollContent } from '../../../shared/layout';
import { useIsOnline } from '../../../shared/sync';
import { CardSkeleton, ErrorState } from '../../../shared/ui';

interface DownloadBoundaryProps {
  download: UseQueryResult<string>;
  children(uri: string): ReactElement;
}

export function DownloadBoundary({
  download,
  children,
}: DownloadBoundaryProps): ReactElement {
  const isOnline = useIsOnline();
  if (download.data !== undefined) {
    return children(download.data);
  }
  return (
    <ScrollContent>
      {download.error ? (
        <ErrorState
          title={isOnline ? "Couldn't open this file" : NEEDS_CONNECTION}
          message={
            isOnline
              ? getErrorMessage(download.error)
              : "This file isn't on your phone yet."
          }
          onRetry={download.refetch}
        />
      ) : (
        <CardSkeleton blockHeight={320} />
      )}
    </ScrollContent>
  );
}
