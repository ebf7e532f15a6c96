import { useColorScheme } from 'nativewind';
import palette from './palette.json';

type Colors = typeof palette.light;

/** The meaning that a colored element carries. */
export type Tone =
  | 'foreground'
  | 'neutral'
  | 'inverse'
  | 'primary'
  | 'destructive'
  | 'warning'
  | 'caution'
  | 'success'
  | 'accent';

interface ToneStyle {
  token: keyof Colors;
  text: string;
  tint: string;
  fill: string;
}

// Class names are written in full because Tailwind finds them by text search.
export const TONES: Record<Tone, ToneStyle> = {
  foreground: {
    token: 'foreground',
    text: 'text-foreground',
    tint: 'bg-muted',
    fill: 'bg-foreground',
  },
  neutral: {
    token: 'muted-foreground',
    text: 'text-muted-foreground',
    tint: 'bg-muted',
    fill: 'bg-muted-foreground',
  },
  inverse: {
    token: 'action-foreground',
    text: 'text-action-foreground',
    tint: 'bg-action-foreground/20',
    fill: 'bg-action-foreground',
  },
  primary: {
    token: 'primary',
    text: 'text-primary',
    tint: 'bg-primary/10',
    fill: 'bg-primary',
  },
  destructive: {
    token: 'destructive',
    text: 'text-destructive',
    tint: 'bg-destructive/10',
    fill: 'bg-destructive',
  },
  warning: {
    token: 'warning',
    text: 'text-warning',
    tint: 'bg-warning/10',
    fill: 'bg-warning',
  },
  caution: {
    token: 'caution',
    text: 'text-caution',
    tint: 'bg-highlight/15',
    fill: 'bg-caution',
  },
  success: {
    token: 'success',
    text: 'text-success',
    tint: 'bg-success/10',
    fill: 'bg-success',
  },
  accent: {
    token: 'accent',
    text: 'text-accent',
    tint: 'bg-accent/10',
    fill: 'bg-accent',
  },
};

function createColors(scheme: Colors): Colors {
  const entries = Object.entries(scheme).map(([token, channels]) => [
    token,
    `rgb(${channels.replaceAll(' ', ', ')})`,
  ]);
  return Object.fromEntries(entries);
}

const LIGHT_COLORS = createColors(palette.light);
const DARK_COLORS = createColors(palette.dark);

export function useIsDarkMode(): boolean {
  return useColorScheme().colorScheme === 'dark';
}

/** Returns color values, for props that cannot take a class name. */
export function useColors(): Colors {
  return useIsDarkMode() ? DARK_COLORS : LIGHT_COLORS;
}
