import type { Estimate, Home } from '../../../shared/api/types';

export interface ValuePoint {
  date: string;
  low: number;
  high: number;
  isPurchase: boolean;
}

/** Starts at the purchase, when its price and date are known. */
export function listValuePoints(
  { purchaseDate, purchasePrice }: Home,
  estimates: readonly Estimate[],
): ValuePoint[] {
  const points = estimates.map(({ asOf, low, high }) => ({
    date: asOf,
    low,
    high,
    isPurchase: false,
  }));
  if (purchaseDate !== null && purchasePrice !== null) {
    points.unshift({
      date: purchaseDate,
      low: purchasePrice,
      high: purchasePrice,
      isPurchase: true,
    });
  }
  return points.sort((left, right) => left.date.localeCompare(right.date));
}

/** Returns up to five round amounts between `minimum` and `maximum`. */
function listTicks(minimum: number, maximum: number): number[] {
  const smallestStep = Math.max((maximum - minimum) / 4, 1);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step =
    ([1, 2, 2.5, 5].find(factor => factor * magnitude >= smallestStep) ?? 10) *
    magnitude;
  const firstIndex = Math.ceil(minimum / step);
  const tickCount = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from(
    { length: tickCount },
    (_, index) => (firstIndex + index) * step,
  );
}

interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface PlottedPoint extends ValuePoint {
  x: number;
  y: number;
}

interface ChartLayout {
  points: PlottedPoint[];
  ticks: { amount: number; y: number }[];
  /** SVG `points` attributes. */
  line: string;
  band: string;
}

/** Maps `[from, to]` to `[start, end]`. An empty domain maps to `end`. */
function createScale(
  from: number,
  to: number,
  start: number,
  end: number,
): (value: number) => number {
  return value =>
    from === to ? end : start + ((value - from) / (to - from)) * (end - start);
}

export function computeChartLayout(
  valuePoints: readonly ValuePoint[],
  area: PlotArea,
): ChartLayout {
  const times = valuePoints.map(point => Date.parse(point.date));
  const minimum = Math.min(...valuePoints.map(point => point.low));
  const maximum = Math.max(...valuePoints.map(point => point.high));
  const scaleTime = createScale(
    Math.min(...times),
    Math.max(...times),
    area.left,
    area.right,
  );
  const scaleAmount = createScale(minimum, maximum, area.bottom, area.top);

  const points = valuePoints.map(point => ({
    ...point,
    x: scaleTime(Date.parse(point.date)),
    y: scaleAmount((point.low + point.high) / 2),
  }));
  // A single date has no extent, so its range is drawn across the whole chart.
  const isSingleDate = points.every(point => point.x === area.right);
  const outline = isSingleDate
    ? points.slice(-1).flatMap(point => [{ ...point, x: area.left }, point])
    : points;

  return {
    points,
    ticks: listTicks(minimum, maximum).map(amount => ({
      amount,
      y: scaleAmount(amount),
    })),
    line: outline.map(({ x, y }) => `${x},${y}`).join(' '),
    band: [
      ...outline.map(({ x, high }) => `${x},${scaleAmount(high)}`),
      ...outline.map(({ x, low }) => `${x},${scaleAmount(low)}`).reverse(),
    ].join(' '),
  };
}

export function findNearestPoint(
  points: readonly PlottedPoint[],
  x: number,
): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) <= Math.abs(nearest.x - x) ? point : nearest,
  );
}
