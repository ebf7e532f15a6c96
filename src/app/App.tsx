import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useAuthState } from '../features/auth';
import type { PlatformServices } from '../shared/services';
import { useIsDarkMode } from '../shared/ui';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { AppProviders } from './providers/AppProviders';
import { SessionProviders } from './providers/SessionProviders';

function AppContent(): ReactElement {
  const authState = useAuthState();
  const isDarkMode = useIsDarkMode();
  return (
    <View className="flex-1 bg-background">
      <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
      {authState.status === 'signedOut' && <SignedOutNavigator />}
      {authState.status === 'signedIn' && (
        <SessionProviders session={authState.session}>
          <SignedInNavigator />
        </SessionProviders>
      )}
    </View>
  );
}

export function App({
  services,
}: {
  services: PlatformServices;
}): ReactElement {
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
