import type { Home } from '../../../shared/api/types';
import { getToday } from '../../../shared/format/dates';
import { useServices } from '../../../shared/services';
import { useSession } from '../../../shared/sync';
import { type Action, useAction } from '../../../shared/ui';

export function useHomeExport(home: Home): Action {
  const services = useServices();
  const { fileCache, sender } = useSession();

  return useAction(async () => {
    await sender.flushEdits();
    const name = `Lintel-export-${getToday()}.zip`;
    const uri = await fileCache.downloadExport(
      { url: `/homes/${home.id}/export` },
      name,
    );
    await services.shareFile({ uri, name, mimeType: 'application/zip' });
  });
}
