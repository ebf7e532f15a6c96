import { colorScheme } from 'nativewind';
import type { PlatformServices } from '../../src/shared/services';

const darkModeQuery = matchMedia('(prefers-color-scheme: dark)');

export const setAppearance: PlatformServices['setAppearance'] = appearance => {
  // In a browser, NativeWind adds the `dark` class only for an explicit 'dark'.
  function applyColorScheme(): void {
    const systemScheme = darkModeQuery.matches ? 'dark' : 'light';
    colorScheme.set(appearance === 'system' ? systemScheme : appearance);
  }
  darkModeQuery.onchange = applyColorScheme;
  applyColorScheme();
};
