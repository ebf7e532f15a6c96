import { useEffect, useState } from 'react';
import { createBearerHeader } from '../../../shared/api/client';
import type { Report } from '../../../shared/api/types';
import { useServices } from '../../../shared/services';
import {
  maintainConnection,
  useCanConnect,
  useSession,
} from '../../../shared/sync';

const POLL_INTERVAL_MS = 3000;

/**
 * Follows a queued or parsing report, by server-sent events and by polling.
 * The cached report stays as it is until the findings have been fetched.
 */
export function useReportProgress(report: Report): Report {
  const { apiUrl, liveConnections } = useServices();
  const { api, rowCache, tokens } = useSession();
  const canConnect = useCanConnect();
  const [latestReport, setLatestReport] = useState(report);
  const reportUrl = `/reports/${report.id}`;

  useEffect(() => {
    if (!canConnect) {
      return undefined;
    }

    async function applyUpdate(update: Report): Promise<void> {
      setLatestReport(update);
      if (update.state === 'ready' || update.state === 'failed') {
        await rowCache.refetchResources(['findings']);
        await rowCache.storeRow('reports', update);
      }
    }

    const stopStream = maintainConnection(tokens, {
      open: (accessToken, handlers) =>
        liveConnections.openEventStream(
          `${apiUrl}${reportUrl}/events`,
          createBearerHeader(accessToken),
          handlers,
        ),
      onMessage: data => void applyUpdate(JSON.parse(data)),
    });
    const pollTimer = setInterval(() => {
      // A failed poll needs no handling: the next one repeats it.
      api.get<Report>(reportUrl).then(
        response => applyUpdate(response.data),
        () => undefined,
      );
    }, POLL_INTERVAL_MS);

    return () => {
      stopStream();
      clearInterval(pollTimer);
    };
  }, [api, apiUrl, canConnect, liveConnections, reportUrl, rowCache, tokens]);

  return latestReport;
}
