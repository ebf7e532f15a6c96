import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppearanceProvider } from '../../features/account';
import { AuthProvider } from '../../features/auth';
import { type PlatformServices, ServicesContext } from '../../shared/services';
import { ConnectivityProvider } from '../../shared/sync';

interface AppProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppearanceProvider>
            <ConnectivityProvider>
              <AuthProvider>{children}</AuthProvider>
            </ConnectivityProvider>
          </AppearanceProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
