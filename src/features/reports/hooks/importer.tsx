import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { isMissing } from '../../../shared/collections';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import { useServices } from '../../../shared/services';
import { useRows, useSession } from '../../../shared/sync';
import { ReportImporter, type ReportUpload } from '../services/ReportImporter';

const [ImporterContext, useImporter] =
  createRequiredContext<ReportImporter>('ImporterContext');

export { useImporter };

export function useReportUploads(): ReportUpload[] {
  return useStore(useImporter().store, state => state.uploads);
}

export function ReportImporterProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const session = useSession();
  const services = useServices();
  const importer = useMemo(
    () => new ReportImporter(session, services),
    [services, session],
  );
  useEffect(() => void importer.restoreUploads(), [importer]);

  const { homes, isLoaded } = useRows();
  const uploads = useStore(importer.store, state => state.uploads);
  const orphanUpload = uploads.find(
    upload => isLoaded && isMissing(homes, upload.homeId),
  );
  useEffect(() => {
    if (orphanUpload) {
      void importer.removeUpload(orphanUpload.id);
    }
  }, [importer, orphanUpload]);

  return <ImporterContext value={importer}>{children}</ImporterContext>;
}
