import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { Home } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import { getUserPaths, useRows, useSession } from '../../../shared/sync';
import { useStoredValue } from '../../../shared/useStoredValue';

interface HomeSelection {
  /** Undefined until the user's homes have loaded, and when there are none. */
  home: Home | undefined;
  selectHome(homeId: string): void;
}

const [SelectedHomeContext, useSelectedHome] =
  createRequiredContext<HomeSelection>('SelectedHomeContext');

export { useSelectedHome };

export function SelectedHomeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { user } = useSession();
  const { homes } = useRows();
  const [homeId, selectHome] = useStoredValue(
    getUserPaths(user.id).selectedHome,
  );
  const home = findById(homes, homeId) ?? homes[0];
  const selection = useMemo(() => ({ home, selectHome }), [home, selectHome]);

  if (homeId === undefined) {
    return null;
  }
  return (
    <SelectedHomeContext value={selection}>{children}</SelectedHomeContext>
  );
}
