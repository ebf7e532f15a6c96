import { type ReactElement, type ReactNode, useMemo } from 'react';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import { useServices } from '../../../shared/services';
import { useSession } from '../../../shared/sync';
import { ReportImporter } from '../domain/ReportImporter';

const [ImporterContext, useImporter] =
  createRequiredContext<ReportImporter>('ImporterContext');

export { useImporter };

export function ReportImporterProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const session = useSession();
  const { files } = useServices();
  const importer = useMemo(
    () => new ReportImporter(session, files),
    [files, session],
  );
  return <ImporterContext value={importer}>{children}</ImporterContext>;
}
