import type { AccountRows } from '../../src/shared/sync';
import {
  createDocument,
  createExpense,
  createFinding,
  createProject,
  createReport,
} from '../factories';

export const USUAL_SCALE = 1;
export const LARGE_SCALE = 10;

const PRIORITIES = ['safety', 'major', 'moderate', 'minor', 'monitor'] as const;

function createRows<Row>(
  rowCount: number,
  createRow: (index: number) => Row,
): Row[] {
  return Array.from({ length: rowCount }, (_, index) => createRow(index));
}

/** Has the length of a UUID, so that the cache has a realistic size. */
function formatId(prefix: string, index: number): string {
  return `${prefix}-${index}`.padEnd(36, '-');
}

/** `scale` 1 gives 200 projects, 1,000 expenses, 500 documents and 300 findings. */
export function createAccountRows(scale: number): Partial<AccountRows> {
  const projectCount = 200 * scale;
  return {
    projects: createRows(projectCount, index =>
      createProject({
        id: formatId('project', index),
        title: `Project ${index}`,
        priority: PRIORITIES[index % PRIORITIES.length],
        status: index % 2 === 0 ? 'planned' : 'in_progress',
        estLow: 500,
        estHigh: 5000,
      }),
    ),
    expenses: createRows(1000 * scale, index =>
      createExpense({
        id: formatId('expense', index),
        projectId: formatId('project', index % projectCount),
        amount: 100 + (index % 4),
        vendor: 'Lumber yard',
        description: `Expense ${index}`,
      }),
    ),
    documents: createRows(500 * scale, index =>
      createDocument({
        id: formatId('document', index),
        name: `Document ${index}`,
        type: index % 2 === 0 ? 'receipt' : 'quote',
      }),
    ),
    reports: [createReport({ documentId: formatId('document', 0) })],
    findings: createRows(300 * scale, index =>
      createFinding({
        id: formatId('finding', index),
        title: `Finding ${index}`,
        priority: PRIORITIES[index % PRIORITIES.length],
        trade: index % 2 === 0 ? 'Roofer' : 'Plumber',
      }),
    ),
  };
}
