import { collectIds, groupBy, sumBy } from '../../collections';
import type { AccountRows, Row } from '../resources';

function removeOrphans<Child extends Row>(
  rows: Child[],
  field: keyof Child,
  parents: readonly Row[],
): Child[] {
  const parentIds = collectIds(parents);
  return rows.filter(row => parentIds.has(row[field]));
}

/** Keeps the identity of each unchanged row, so that it is not rendered again. */
function setField<Item extends Row, Field extends keyof Item>(
  rows: Item[],
  field: Field,
  getValue: (row: Item) => Item[Field] | null,
): Item[] {
  return rows.map(row => {
    const value = getValue(row);
    return value === row[field] ? row : { ...row, [field]: value };
  });
}

function clearBrokenLinks<Item extends Row>(
  rows: Item[],
  field: keyof Item,
  targets: readonly Row[],
): Item[] {
  const targetIds = collectIds(targets);
  return setField(rows, field, row =>
    targetIds.has(row[field]) ? row[field] : null,
  );
}

/**
 * Derives what one row implies for others: cascading deletes, links and sums.
 * An edit therefore describes its own row only.
 */
export function resolveReferences(rows: AccountRows): AccountRows {
  const { homes } = rows;
  const projects = removeOrphans(rows.projects, 'homeId', homes);
  const expenses = removeOrphans(rows.expenses, 'projectId', projects);
  const documents = removeOrphans(rows.documents, 'homeId', homes);
  const reports = removeOrphans(rows.reports, 'documentId', documents);
  const findings = removeOrphans(rows.findings, 'reportId', reports);

  const expensesByProject = groupBy(expenses, expense => expense.projectId);
  const projectIdsByFinding = new Map(
    projects.map(project => [project.findingId, project.id]),
  );

  return {
    homes,
    projects: setField(projects, 'actualSpend', project =>
      sumBy(expensesByProject.get(project.id) ?? [], expense => expense.amount),
    ),
    expenses: clearBrokenLinks(expenses, 'documentId', documents),
    documents: clearBrokenLinks(documents, 'projectId', projects),
    reports,
    findings: setField(
      findings,
      'projectId',
      finding => projectIdsByFinding.get(finding.id) ?? null,
    ),
    ideas: removeOrphans(rows.ideas, 'homeId', homes),
  };
}
