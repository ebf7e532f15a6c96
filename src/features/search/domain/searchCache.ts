import type { Schemas } from '../../../shared/api/types';
import type { AccountRows } from '../../../shared/sync';

export type SearchResult = Omit<Schemas['SearchResultRead'], 'homeId'>;

/** Lowercases, removes accents and apostrophes, and splits into words. */
function listWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-~]+/)
    .filter(Boolean);
}

/** Searches the titles and names that the phone has, by word prefix. */
export function searchCache(rows: AccountRows, query: string): SearchResult[] {
  const prefixes = listWords(query);

  function matchRow(
    kind: SearchResult['kind'],
    row: { id: string; projectId?: string | null },
    ...names: (string | null)[]
  ): SearchResult[] {
    const title = names.filter(Boolean).join(', ');
    const words = listWords(title);
    const isMatch =
      prefixes.length > 0 &&
      prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
    return isMatch
      ? [
          {
            kind,
            id: row.id,
            projectId: row.projectId ?? null,
            title,
            snippet: [],
            page: null,
          },
        ]
      : [];
  }

  return [
    ...rows.projects.flatMap(row => matchRow('project', row, row.title)),
    ...rows.findings.flatMap(row => matchRow('finding', row, row.title)),
    ...rows.expenses.flatMap(row =>
      matchRow('expense', row, row.description, row.vendor),
    ),
    ...rows.documents.flatMap(row => matchRow('document', row, row.name)),
  ];
}
