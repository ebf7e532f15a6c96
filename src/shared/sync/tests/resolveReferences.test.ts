import {
  createConversation,
  createDocument,
  createExpense,
  createFinding,
  createHome,
  createProject,
  createReport,
} from '../../../../test/factories';
import { resolveReferences } from '../outbox/resolveReferences';

const ROWS = {
  homes: [createHome()],
  projects: [createProject({ findingId: 'finding-1', actualSpend: 100 })],
  expenses: [createExpense({ amount: 100, documentId: 'document-1' })],
  documents: [createDocument({ projectId: 'project-1' })],
  reports: [createReport()],
  findings: [createFinding({ projectId: 'project-1' })],
  ideas: [createConversation()],
};

test('without its home, no row remains', () => {
  const rows = resolveReferences({ ...ROWS, homes: [] });

  expect(Object.values(rows).flat()).toEqual([]);
});

test('without its project, an expense is removed and other rows are unlinked', () => {
  expect(resolveReferences({ ...ROWS, projects: [] })).toMatchObject({
    expenses: [],
    documents: [{ projectId: null }],
    findings: [{ projectId: null }],
  });
});

test('without its document, a report and its findings are removed', () => {
  expect(resolveReferences({ ...ROWS, documents: [] })).toMatchObject({
    reports: [],
    findings: [],
    projects: [{ id: 'project-1' }],
  });
});

test('without its receipt, an expense remains', () => {
  const { expenses } = resolveReferences({ ...ROWS, documents: [] });

  expect(expenses).toMatchObject([{ amount: 100, documentId: null }]);
});

test('actual spend is the sum of the expenses', () => {
  const expenses = [
    createExpense({ amount: 1200 }),
    createExpense({ id: 'expense-2', amount: 350 }),
  ];

  const { projects } = resolveReferences({ ...ROWS, expenses });

  expect(projects).toMatchObject([{ actualSpend: 1550 }]);
});

test('an unchanged row keeps its identity', () => {
  expect(resolveReferences(ROWS).projects[0]).toBe(ROWS.projects[0]);
});
