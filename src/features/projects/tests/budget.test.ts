import { createProject } from '../../../../test/factories';
import {
  formatEstimate,
  getExpectedCost,
  getOverspend,
  getTotalInvested,
} from '../domain/budget';

test.each([
  [100, 300, '$100 – $300'],
  [100, null, '$100 or more'],
  [null, 300, '$300 or less'],
  [null, null, null],
])('an estimate of %p to %p reads %p', (estLow, estHigh, expected) => {
  expect(formatEstimate(createProject({ estLow, estHigh }))).toBe(expected);
});

test.each([
  [350, 300, 50],
  [300, 300, 0],
  [350, null, 0],
])(
  'spending %p against a high estimate of %p is over by %p',
  (actualSpend, estHigh, expected) => {
    expect(getOverspend(createProject({ actualSpend, estHigh }))).toBe(
      expected,
    );
  },
);

test.each([
  [{ actualSpend: 50, estLow: 100, estHigh: 300 }, 50],
  [{ estLow: 100, estHigh: 300 }, 200],
  [{ estHigh: 300 }, 300],
  [{}, 0],
])('the expected cost of %j is %p', (fields, expected) => {
  expect(getExpectedCost(createProject(fields))).toBe(expected);
});

test("total invested counts only the home's Complete projects", () => {
  const projects = [
    createProject({ status: 'complete', actualSpend: 1200 }),
    createProject({ status: 'complete', actualSpend: 350 }),
    createProject({ status: 'in_progress', actualSpend: 7 }),
    createProject({ status: 'complete', actualSpend: 9, homeId: 'home-2' }),
  ];

  expect(getTotalInvested(projects, 'home-1')).toBe(1550);
});
