import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { Card } from './Card';

function SkeletonCard({ children }: { children: ReactNode }): ReactElement {
  const { Skeleton } = useServices().components;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Card>
        <Skeleton>
          <View style={styles.column}>{children}</View>
        </Skeleton>
      </Card>
    </View>
  );
}

export function RowsSkeleton({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <SkeletonCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.longLine} />
            <View style={styles.shortLine} />
          </View>
        </View>
      ))}
    </SkeletonCard>
  );
}

/** Two lines of text above a bar, chart or image of `blockHeight` points. */
export function CardSkeleton({
  blockHeight = 8,
}: {
  blockHeight?: number;
}): ReactElement {
  return (
    <SkeletonCard>
      <View style={styles.lines}>
        <View style={styles.shortLine} />
        <View style={styles.headline} />
      </View>
      <View style={{ ...styles.block, height: blockHeight }} />
    </SkeletonCard>
  );
}

const styles = StyleSheet.create({
  column: { gap: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { gap: 10 },
  tile: { width: 40, height: 40, borderRadius: 12 },
  longLine: { width: 180, height: 12, borderRadius: 6 },
  shortLine: { width: 110, height: 10, borderRadius: 5 },
  headline: { width: 200, height: 22, borderRadius: 8 },
  block: { width: '100%', borderRadius: 8 },
});
