import { type InferType, object, string } from 'yup';
import { LIMITS } from '../../../shared/api/limits';
import type {
  Priority,
  Project,
  ProjectStatus,
} from '../../../shared/api/types';
import { getToday } from '../../../shared/format/dates';
import {
  formatMoneyInput,
  parseWholeDollars,
} from '../../../shared/format/money';
import {
  createRangeTest,
  createTextRule,
  moneyRule,
  pastDateRule,
} from '../../../shared/forms/rules';
import type { Option } from '../../../shared/ui';

const CATEGORIES = [
  'Appliances',
  'Bathroom',
  'Electrical',
  'Heating and cooling',
  'Interior',
  'Kitchen',
  'Plumbing',
  'Roof and gutters',
  'Structure',
  'Windows and doors',
  'Yard and exterior',
  'Other',
];

/** Includes `currentCategory`, since the server stores any text. */
export function listCategoryOptions(
  currentCategory: string | null | undefined,
): Option[] {
  const categories = new Set(['', ...CATEGORIES, currentCategory ?? '']);
  return [...categories].map(category => ({
    value: category,
    label: category || 'No category',
  }));
}

export const projectSchema = object({
  title: createTextRule(LIMITS.titleLength).required(
    'Give this project a title.',
  ),
  homeId: string().required('Choose a home.'),
  status: string<ProjectStatus>().required(),
  // These two are hidden, and so not validated, unless the status is Complete.
  completedAt: string()
    .defined()
    .when('status', { is: 'complete', then: () => pastDateRule }),
  finalCost: string()
    .defined()
    .when('status', { is: 'complete', then: () => moneyRule }),
  priority: string<Priority>().required(),
  category: string().defined(),
  estLow: moneyRule,
  estHigh: moneyRule.test(createRangeTest('estLow')),
  notes: createTextRule(LIMITS.longTextLength),
});

export type ProjectFormValues = InferType<typeof projectSchema>;

export function getProjectFormValues(
  project: Partial<Project>,
): ProjectFormValues {
  return {
    title: project.title ?? '',
    homeId: project.homeId ?? '',
    status: project.status ?? 'planned',
    completedAt: project.completedAt ?? getToday(),
    finalCost: '',
    priority: project.priority ?? 'moderate',
    category: project.category ?? '',
    estLow: formatMoneyInput(project.estLow),
    estHigh: formatMoneyInput(project.estHigh),
    notes: project.notes ?? '',
  };
}

type EditableFields = Pick<
  Project,
  | 'title'
  | 'completedAt'
  | 'priority'
  | 'category'
  | 'estLow'
  | 'estHigh'
  | 'notes'
>;

export function parseProjectForm(values: ProjectFormValues): EditableFields {
  return {
    title: values.title,
    completedAt: values.status === 'complete' ? values.completedAt : null,
    priority: values.priority,
    category: values.category || null,
    estLow: parseWholeDollars(values.estLow),
    estHigh: parseWholeDollars(values.estHigh),
    notes: values.notes,
  };
}
