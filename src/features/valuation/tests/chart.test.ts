import { createEstimate, createHome } from '../../../../test/factories';
import {
  computeChartLayout,
  findNearestPoint,
  listValuePoints,
} from '../domain/chart';

const AREA = { left: 0, right: 100, top: 0, bottom: 100 };
const HOME = createHome({ purchasePrice: 400_000, purchaseDate: '2027-01-01' });
const ESTIMATES = [
  createEstimate({ asOf: '2027-01-03', low: 460_000, high: 540_000 }),
  createEstimate({ asOf: '2027-01-11', low: 500_000, high: 600_000 }),
];
const LAYOUT = computeChartLayout(listValuePoints(HOME, ESTIMATES), AREA);

test('the chart starts at the purchase and spaces points by date', () => {
  expect(LAYOUT.points).toMatchObject([
    { x: 0, y: 100, isPurchase: true },
    { x: 20, y: 50 },
    { x: 100, y: 25 },
  ]);
});

test('the ticks are round amounts within the values', () => {
  expect(LAYOUT.ticks.map(tick => tick.amount)).toEqual([
    400_000, 450_000, 500_000, 550_000, 600_000,
  ]);
});

test('a touch selects the nearest point', () => {
  expect(findNearestPoint(LAYOUT.points, 45).date).toBe('2027-01-03');
});

test('a single estimate is drawn across the whole chart', () => {
  const points = listValuePoints(createHome(), [createEstimate()]);

  expect(computeChartLayout(points, AREA).line).toBe('0,50 100,50');
});

test('an estimate of $0 has finite coordinates', () => {
  const points = listValuePoints(createHome(), [
    createEstimate({ low: 0, high: 0 }),
  ]);

  expect(computeChartLayout(points, AREA).line).not.toMatch(/NaN|Infinity/);
});
