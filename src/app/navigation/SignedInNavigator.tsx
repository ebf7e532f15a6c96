import type { ReactElement } from 'react';
import {
  AccountScreen,
  ChangePasswordScreen,
  SyncStatusScreen,
} from '../../features/account';
import { FirstHomeScreen } from '../../features/homes';
import { SyncBanner } from '../../shared/layout';
import { useRows } from '../../shared/sync';
import { MAIN_SCREENS } from './mainScreens';
import { getStackOptions, NavigationRoot, Stack } from './stack';

/** These show the state of synchronization themselves. */
const SCREENS_WITHOUT_BANNER = ['Tabs', 'SyncStatus'];

function renderScreenLayout({
  children,
  route,
}: {
  children: ReactElement;
  route: { name: string };
}): ReactElement {
  return (
    <>
      {!SCREENS_WITHOUT_BANNER.includes(route.name) && (
        <SyncBanner className="px-6 pb-1" />
      )}
      {children}
    </>
  );
}

export function SignedInNavigator(): ReactElement {
  const { homes, isLoaded } = useRows();
  const hasNoHomes = isLoaded && homes.length === 0;

  return (
    <NavigationRoot>
      <Stack.Navigator
        screenOptions={getStackOptions}
        screenLayout={renderScreenLayout}
      >
        {hasNoHomes ? (
          <Stack.Screen
            name="FirstHome"
            component={FirstHomeScreen}
            options={{ title: 'Create home' }}
          />
        ) : (
          MAIN_SCREENS
        )}
        <Stack.Group navigationKey={String(hasNoHomes)}>
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
            options={{ title: 'Change password' }}
          />
          <Stack.Screen
            name="SyncStatus"
            component={SyncStatusScreen}
            options={{ title: 'Sync status' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
