import { createProject } from '../../../../test/factories';
import {
  type LedgerFilter,
  type LedgerSort,
  listLedgerProjects,
} from '../domain/ledger';

const PROJECTS = [
  createProject({
    id: 'minor',
    priority: 'minor',
    estLow: 400,
    estHigh: 600,
    updatedAt: '2027-03-03T00:00:00Z',
  }),
  createProject({
    id: 'complete',
    priority: 'safety',
    status: 'complete',
    completedAt: '2020-01-01',
    actualSpend: 900,
    updatedAt: '2027-03-02T00:00:00Z',
  }),
  createProject({
    id: 'major',
    priority: 'major',
    homeId: 'home-2',
    updatedAt: '2027-03-01T00:00:00Z',
  }),
  createProject({ id: 'hidden', status: 'hidden' }),
];

function listIds(filter: LedgerFilter, sort: LedgerSort = 'priority') {
  return listLedgerProjects(PROJECTS, filter, sort).map(project => project.id);
}

test.each([
  ['priority', ['major', 'minor', 'complete']],
  ['updated', ['minor', 'complete', 'major']],
  ['cost', ['complete', 'minor', 'major']],
] as const)('All, sorted by %s, is %j', (sort, expected) => {
  expect(listIds({}, sort)).toEqual(expected);
});

test('a status filter lists only that status', () => {
  expect(listIds({ status: 'hidden' })).toEqual(['hidden']);
});

test('a home filter lists only that home', () => {
  expect(listIds({ homeId: 'home-2' })).toEqual(['major']);
});
