import type { ReactElement, ReactNode } from 'react';
import { SelectedHomeProvider } from '../../features/homes';
import { ReportImporterProvider } from '../../features/reports';
import { type Session, SessionProvider } from '../../shared/sync';

interface SessionProvidersProps {
  session: Session;
  children: ReactNode;
}

/** State that belongs to one user, and is discarded at sign-out. */
export function SessionProviders({
  session,
  children,
}: SessionProvidersProps): ReactElement {
  return (
    <SessionProvider key={session.clientId} session={session}>
      <SelectedHomeProvider>
        <ReportImporterProvider>{children}</ReportImporterProvider>
      </SelectedHomeProvider>
    </SessionProvider>
  );
}
