/** Each is one query that holds all the user's rows, across homes. */
export const LIST_RESOURCES = [
  'homes',
  'projects',
  'expenses',
  'documents',
  'reports',
  'findings',
  'ideas',
] as const;
export type ListResource = (typeof LIST_RESOURCES)[number];

/** The first key segment of each query that is persisted and kept current. */
export const SYNCED_RESOURCES = [
  ...LIST_RESOURCES,
  'history',
  'estimates',
] as const;
export type SyncedResource = (typeof SYNCED_RESOURCES)[number];

export const queryKeys = {
  list: (resource: ListResource) => [resource] as const,
  history: (projectId: string) => ['history', projectId] as const,
  estimates: (homeId: string) => ['estimates', homeId] as const,
  restatedFindings: (reportId: string, homeReports: object[]) =>
    ['restatedFindings', reportId, homeReports] as const,
  search: (query: string) => ['search', query] as const,
  file: (...identifiers: unknown[]) => ['file', ...identifiers] as const,
};
