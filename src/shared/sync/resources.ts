import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { type ListResource, queryKeys } from '../api/queryKeys';
import type {
  Conversation,
  Document,
  Expense,
  Finding,
  Home,
  Project,
  Report,
  Schemas,
} from '../api/types';

/** Everything that one user has stored. */
export interface AccountRows {
  homes: Home[];
  projects: Project[];
  expenses: Expense[];
  documents: Document[];
  reports: Report[];
  findings: Finding[];
  ideas: Conversation[];
}

export type Row<Resource extends ListResource = ListResource> =
  AccountRows[Resource][number];

export interface CreateBodies {
  homes: Schemas['HomeCreate'];
  projects: Schemas['ProjectCreate'] | { id: string };
  expenses: Schemas['ExpenseCreate'];
  findings: Schemas['FindingCreate'];
  documents: Pick<Document, 'id' | 'homeId' | 'projectId' | 'type' | 'name'>;
}

export interface UpdateBodies {
  homes: Schemas['HomeUpdate'];
  projects: Schemas['ProjectUpdate'];
  expenses: Schemas['ExpenseUpdate'];
  findings: Schemas['FindingUpdate'];
  documents: Schemas['DocumentUpdate'];
  reports: Partial<Schemas['ReportUpdate']>;
}

export type EditableResource = keyof UpdateBodies;

export function getListQuery(
  api: AxiosInstance,
  resource: ListResource,
): UseQueryOptions<Row[]> {
  return queryOptions<Row[]>({
    queryKey: queryKeys.list(resource),
    queryFn: async ({ signal }) =>
      (await api.get(`/${resource}`, { signal })).data,
  });
}

/** Returns the text by which the user knows `row`, if it has any. */
export function getRowName(row: Partial<Row>): string | undefined {
  const { title, nickname, name, description, vendor } = row as Partial<
    Project & Home & Document & Expense
  >;
  return title ?? nickname ?? name ?? description ?? vendor ?? undefined;
}
