import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../theme';

const HOUSE_PATH =
  'M30.1 14.7a3 3 0 0 1 3.8 0l14 11.5a3 3 0 0 1 1.1 2.3V46a3 3 0 0 1-3 3h-9V35H27v14h-9a3 3 0 0 1-3-3V28.5a3 3 0 0 1 1.1-2.3z';

export function Logo(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.action} />
      <Path d={HOUSE_PATH} fill={colors['action-foreground']} />
      <Rect x={23} y={29} width={18} height={4} rx={1.5} fill={colors.action} />
    </Svg>
  );
}
