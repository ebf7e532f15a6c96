import {
  createEstimate,
  createEstimateBasis,
} from '../../../../test/factories';
import { describeMarketSource, getChangePercent } from '../domain/estimate';

test.each([
  [500_000, 25],
  [360_000, -10],
])(
  'a midpoint of %p is a change of %p percent from 400,000',
  (mid, expected) => {
    const basis = createEstimateBasis({ purchasePrice: 400_000 });

    expect(getChangePercent(createEstimate({ mid, basis }))).toBe(expected);
  },
);

test('a capped market factor gives no change percent', () => {
  const basis = createEstimateBasis({ isMarketFactorCapped: true });

  expect(getChangePercent(createEstimate({ basis }))).toBeNull();
});

test.each([
  ['state_index', 'for Oregon, without an AI model'],
  ['chat_model', 'Judged by an AI model'],
] as const)('the description of %s contains %p', (marketSource, expected) => {
  const basis = createEstimateBasis({ marketSource, marketState: 'Oregon' });

  expect(describeMarketSource(basis)).toContain(expected);
});
