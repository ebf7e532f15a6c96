import type { ReactElement } from 'react';
import type { SkeletonProps } from '../../src/shared/services';

export function Skeleton({ children }: SkeletonProps): ReactElement {
  return <div className="skeleton">{children}</div>;
}
