import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from './theme';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** The first option of a filter. */
export const ALL_OPTION: Option<'all'> = { value: 'all', label: 'All' };

/** How one value of an enumeration is shown. */
export interface Presentation {
  label: string;
  tone: Tone;
  icon: LucideIcon;
}

/** Lists the entries of `table` in their declared order. */
export function listOptions<
  Value extends string,
  Entry extends { label: string },
>(table: Record<Value, Entry>): (Entry & { value: Value })[] {
  const values = Object.keys(table) as Value[];
  return values.map(value => ({ ...table[value], value }));
}
