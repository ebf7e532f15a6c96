import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { StackParams } from '../../shared/navigation/routes';
import { DialogsProvider, useColors, useIsDarkMode } from '../../shared/ui';

export const Stack = createNativeStackNavigator<StackParams>();

export function getStackOptions({
  theme: { colors },
}: {
  theme: Theme;
}): NativeStackNavigationOptions {
  return {
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.background },
    headerTintColor: colors.primary,
    headerTitleAlign: 'center',
    headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '600' },
  };
}

/** Dialogs live here, so that none outlasts a sign-out. */
export function NavigationRoot({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  const theme = useMemo(
    (): Theme => ({
      ...(isDarkMode ? DarkTheme : DefaultTheme),
      colors: {
        ...colors,
        text: colors.foreground,
        notification: colors.destructive,
      },
    }),
    [colors, isDarkMode],
  );

  return (
    <DialogsProvider>
      <NavigationContainer theme={theme}>{children}</NavigationContainer>
    </DialogsProvider>
  );
}
