import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone, and on any phone whose text is enlarged as much. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
