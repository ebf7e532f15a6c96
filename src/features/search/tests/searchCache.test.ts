import {
  createDocument,
  createExpense,
  createFinding,
  createProject,
} from '../../../../test/factories';
import { searchCache } from '../domain/searchCache';

const ROWS = {
  homes: [],
  reports: [],
  ideas: [],
  projects: [createProject({ title: 'Replace the water heater' })],
  findings: [createFinding({ title: 'Water stain (attic)' })],
  expenses: [createExpense({ vendor: "Peña's Plumbing" })],
  documents: [createDocument({ name: 'Heater warranty' })],
};

test.each([
  ['the start of a word', 'WAT', ['project', 'finding']],
  ['every word, in any order', 'heater water', ['project']],
  ['a word whatever its accents', 'pena', ['expense']],
  ['a word whatever its apostrophes', 'penas', ['expense']],
  ['a word inside punctuation', 'attic', ['finding']],
  ['nothing for the middle of a word', 'eater', []],
  ['nothing for punctuation', '.*', []],
])('matches %s', (_, query, expectedKinds) => {
  expect(searchCache(ROWS, query).map(result => result.kind)).toEqual(
    expectedKinds,
  );
});
