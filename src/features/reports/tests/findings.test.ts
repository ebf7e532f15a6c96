import { createFinding, createProject } from '../../../../test/factories';
import {
  findingSchema,
  getFindingFormValues,
  parseFindingForm,
} from '../domain/findingForm';
import { groupFindings } from '../domain/findingGroups';
import { listDuplicateFindings, partitionFindings } from '../domain/findings';

describe('partitionFindings', () => {
  test('closes a dismissed finding', () => {
    const findings = [createFinding({ isDismissed: true })];

    expect(partitionFindings(findings, [])).toEqual({
      open: [],
      closed: findings,
    });
  });

  test.each([
    ['complete', 0],
    ['in_progress', 1],
    ['hidden', 1],
  ] as const)(
    'with a project that is %s, leaves %p open',
    (status, openCount) => {
      const project = createProject({ status, findingId: 'finding-1' });

      expect(partitionFindings([createFinding()], [project]).open).toHaveLength(
        openCount,
      );
    },
  );
});

describe('groupFindings', () => {
  const findings = partitionFindings(
    [
      createFinding({ priority: 'monitor', trade: 'Plumber' }),
      createFinding({
        priority: 'major',
        trade: 'Plumber',
        costLow: 1000,
        costHigh: 2000,
      }),
      createFinding({
        priority: 'safety',
        trade: 'Roofer',
        costLow: 50,
        costHigh: 150,
      }),
      createFinding({ priority: 'safety', isDismissed: true }),
    ],
    [],
  );

  test('puts safety and major first, and closed findings last', () => {
    expect(groupFindings(findings, 'priority')).toMatchObject([
      {
        label: 'Safety / Major',
        findings: [{ priority: 'safety' }, { priority: 'major' }],
      },
      { label: 'Monitor' },
      { label: 'Fixed or dismissed' },
    ]);
  });

  test("totals the cost of a group's open findings", () => {
    expect(groupFindings(findings, 'priority')[0]?.totalCost).toBe(
      '$1,050 – $2,150',
    );
  });

  test('puts the trade of the most urgent finding first', () => {
    const labels = groupFindings(findings, 'trade').map(group => group.label);

    expect(labels).toEqual(['Roofer', 'Plumber', 'Fixed or dismissed']);
  });
});

describe('the finding form', () => {
  const values = getFindingFormValues(
    createFinding({ costLow: 0, costHigh: 1200 }),
  );

  test('returns the costs that it was opened with', () => {
    expect(parseFindingForm(findingSchema.validateSync(values))).toMatchObject({
      costLow: 0,
      costHigh: 1200,
    });
  });

  test.each([
    ['', 'Enter an amount.'],
    ['1,500', "High can't be less than low."],
  ])('refuses a low cost of %p with %p', (costLow, message) => {
    expect(() => findingSchema.validateSync({ ...values, costLow })).toThrow(
      message,
    );
  });
});

describe('the duplicate of a restated finding', () => {
  const restatements = [{ findingId: 'newer', olderFindingId: 'older' }];
  const newer = createFinding({ id: 'newer' });

  test('is the older copy', () => {
    const older = createFinding({ id: 'older' });

    expect(listDuplicateFindings([newer, older], restatements)).toEqual([
      older,
    ]);
  });

  test('is the newer copy when only the older one is tracked', () => {
    const older = createFinding({ id: 'older', projectId: 'project-1' });

    expect(listDuplicateFindings([newer, older], restatements)).toEqual([
      newer,
    ]);
  });

  test('does not exist once one copy is closed', () => {
    expect(listDuplicateFindings([newer], restatements)).toEqual([]);
  });
});
