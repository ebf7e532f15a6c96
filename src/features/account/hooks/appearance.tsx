import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
} from 'react';
import { createRequiredContext } from '../../../shared/createRequiredContext';
import { useServices } from '../../../shared/services';
import { useStoredValue } from '../../../shared/useStoredValue';

export type Appearance = 'system' | 'light' | 'dark';

interface AppearanceSetting {
  appearance: Appearance;
  setAppearance(appearance: Appearance): void;
}

const [AppearanceContext, useAppearance] =
  createRequiredContext<AppearanceSetting>('AppearanceContext');

export { useAppearance };

export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const services = useServices();
  const [storedAppearance, setAppearance] =
    useStoredValue<Appearance>('appearance');
  const appearance = storedAppearance ?? 'system';
  const setting = useMemo(
    () => ({ appearance, setAppearance }),
    [appearance, setAppearance],
  );

  useLayoutEffect(
    () => services.setAppearance(appearance),
    [appearance, services],
  );

  if (storedAppearance === undefined) {
    return null;
  }
  return <AppearanceContext value={setting}>{children}</AppearanceContext>;
}
