import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type { SkeletonProps } from '../../services';
import { useColors } from '../../ui';

const SHIMMER_DURATION_MS = 1200;

export function Skeleton({ children }: SkeletonProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.muted}
      highlightColor={colors.card}
      speed={isMotionReduced ? 0 : SHIMMER_DURATION_MS}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
