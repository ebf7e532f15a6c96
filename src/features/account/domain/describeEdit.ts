import type { ListResource } from '../../../shared/api/queryKeys';
import type {
  DocumentType,
  Priority,
  ProjectStatus,
} from '../../../shared/api/types';
import { formatDate } from '../../../shared/format/dates';
import { formatMoney } from '../../../shared/format/money';
import type { Edit } from '../../../shared/sync';
import { DOCUMENT_TYPES } from '../../documents';
import { PRIORITIES, STATUSES } from '../../projects';

const VERBS: Record<Edit['action'], string> = {
  create: 'Add',
  update: 'Edit',
  delete: 'Delete',
};

const NOUNS: Record<ListResource, string> = {
  homes: 'home',
  projects: 'project',
  expenses: 'expense',
  documents: 'document',
  reports: 'report',
  findings: 'finding',
  ideas: 'idea',
};

export function getEditTitle({ action, resource, rowName }: Edit): string {
  const operation = `${VERBS[action]} ${NOUNS[resource]}`;
  return rowName ? `${operation}: ${rowName}` : operation;
}

/** The fields that a user types or chooses. Others, such as ids, are not shown. */
const FIELDS: Record<
  string,
  [label: string, format?: (value: never) => string]
> = {
  nickname: ['Nickname'],
  yearBuilt: ['Year built'],
  sqft: ['Square feet'],
  purchasePrice: ['Purchase price', formatMoney],
  purchaseDate: ['Purchase date', formatDate],
  title: ['Title'],
  name: ['Name'],
  type: ['Type', (type: DocumentType) => DOCUMENT_TYPES[type].label],
  status: ['Status', (status: ProjectStatus) => STATUSES[status].label],
  priority: ['Priority', (priority: Priority) => PRIORITIES[priority].label],
  completedAt: ['Completed on', formatDate],
  category: ['Category'],
  estLow: ['Estimate, low', formatMoney],
  estHigh: ['Estimate, high', formatMoney],
  notes: ['Notes'],
  amount: ['Amount', formatMoney],
  date: ['Date', formatDate],
  vendor: ['Vendor'],
  description: ['Description'],
  inspectionDate: ['Inspection date', formatDate],
  trade: ['Who to call'],
  location: ['Location'],
  costLow: ['Cost, low', formatMoney],
  costHigh: ['Cost, high', formatMoney],
  explanation: ['Explanation'],
  isDismissed: [
    'Dismissed',
    (isDismissed: boolean) => (isDismissed ? 'Yes' : 'No'),
  ],
};

/** Returns a `label: value` line for each field that the user entered. */
export function listEditDetails({ action, body }: Edit): string[] {
  return Object.entries(FIELDS).flatMap(([field, [label, format = String]]) => {
    const value = body[field];
    if (value === null || value === '') {
      return action === 'update' ? [`${label}: removed`] : [];
    }
    return value === undefined ? [] : [`${label}: ${format(value as never)}`];
  });
}
