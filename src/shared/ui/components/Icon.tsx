import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, TONES, useColors } from '../theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({
  icon: Glyph,
  tone = 'neutral',
  size = 20,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[TONES[tone].token]} size={size} />
    </View>
  );
}

const TILE_SIZES = {
  small: { className: 'h-10 w-10 rounded-xl', iconSize: 20 },
  medium: { className: 'h-12 w-12 rounded-xl', iconSize: 24 },
  large: { className: 'h-20 w-20 rounded-3xl', iconSize: 40 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'small',
}: IconTileProps): ReactElement {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        className,
        TONES[tone].tint,
      )}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </View>
  );
}
