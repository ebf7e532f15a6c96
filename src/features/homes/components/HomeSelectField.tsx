import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, SelectField } from '../../../shared/forms';
import { useRows } from '../../../shared/sync';

export function HomeSelectField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  const options = useRows().homes.map(home => ({
    value: home.id,
    label: home.nickname,
  }));
  return <SelectField label="Home" options={options} {...props} />;
}
