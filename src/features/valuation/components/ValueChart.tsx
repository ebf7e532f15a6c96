import { type ReactElement, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { formatMonth, getToday } from '../../../shared/format/dates';
import { formatCompactMoney } from '../../../shared/format/money';
import { SplitRow, Text, useColors } from '../../../shared/ui';
import {
  computeChartLayout,
  findNearestPoint,
  type ValuePoint,
} from '../domain/chart';

const HEIGHT = 108;
const AXIS_WIDTH = 52;
/** Leaves room for the marker and for half of a tick label. */
const PADDING = 8;

function formatAxisDate({ date, isPurchase }: ValuePoint): string {
  if (isPurchase) {
    return `Bought ${formatMonth(date)}`;
  }
  return date === getToday() ? 'Today' : formatMonth(date);
}

interface ValueChartProps {
  /** Not empty, and oldest first. */
  valuePoints: ValuePoint[];
  /** Receives the point under the finger, then null when it lifts. */
  onTouchPoint(point: ValuePoint | null): void;
}

export function ValueChart({
  valuePoints,
  onTouchPoint,
}: ValueChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const { points, ticks, line, band } = useMemo(
    () =>
      computeChartLayout(valuePoints, {
        left: AXIS_WIDTH,
        right: width - PADDING,
        top: PADDING,
        bottom: HEIGHT - PADDING,
      }),
    [valuePoints, width],
  );
  const marker = findNearestPoint(points, touchX ?? width);
  const axisLabels = points
    .filter((_, index) => index === 0 || index === points.length - 1)
    .map(formatAxisDate);

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    setTouchX(nativeEvent.locationX);
    onTouchPoint(findNearestPoint(points, nativeEvent.locationX));
  }

  function handleRelease(): void {
    setTouchX(null);
    onTouchPoint(null);
  }

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={`Value history: ${axisLabels.join(' to ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={handleRelease}
        onResponderTerminate={handleRelease}
        style={styles.touchArea}
      >
        <Svg width={width} height={HEIGHT}>
          {ticks.map(({ amount, y }) => (
            <Line
              key={amount}
              x1={AXIS_WIDTH}
              x2={width}
              y1={y}
              y2={y}
              stroke={colors.border}
            />
          ))}
          <Polygon points={band} fill={colors.primary} fillOpacity={0.14} />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {touchX !== null && (
            <Line
              x1={marker.x}
              x2={marker.x}
              y1={0}
              y2={HEIGHT}
              stroke={colors['muted-foreground']}
              strokeDasharray="3 3"
            />
          )}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={5.5}
            fill={colors.primary}
            stroke={colors.card}
            strokeWidth={2}
          />
        </Svg>
        {ticks.map(({ amount, y }) => (
          <View key={amount} className="absolute" style={{ top: y - PADDING }}>
            <Text
              variant="caption"
              tone="neutral"
              isAmount
              allowFontScaling={false}
            >
              {formatCompactMoney(amount)}
            </Text>
          </View>
        ))}
      </View>
      <SplitRow className="pl-[52px]">
        {axisLabels.length === 1 && <View />}
        {axisLabels.map((label, index) => (
          <Text key={index} variant="caption" tone="neutral">
            {label}
          </Text>
        ))}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, which must be this one.
  touchArea: { pointerEvents: 'box-only' },
});
