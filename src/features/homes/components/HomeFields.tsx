import type { ReactElement } from 'react';
import {
  DateField,
  FieldPair,
  type FormModel,
  MoneyField,
  TextField,
} from '../../../shared/forms';
import type { HomeFormValues } from '../domain/homeForm';

export function HomeFields({
  form,
}: {
  form: FormModel<HomeFormValues>;
}): ReactElement {
  return (
    <>
      <TextField
        form={form}
        name="nickname"
        label="Nickname"
        placeholder="e.g. Main house"
        nextName="addressText"
      />
      <TextField
        form={form}
        name="addressText"
        label="Street address"
        placeholder="Street, city, state and ZIP"
        hint="Shown only here. The state sharpens the value estimate."
        autoComplete="street-address"
        autoCapitalize="words"
        nextName="yearBuilt"
      />
      <FieldPair>
        <TextField
          form={form}
          name="yearBuilt"
          label="Year built"
          inputMode="numeric"
          nextName="sqft"
        />
        <TextField
          form={form}
          name="sqft"
          label="Square feet"
          inputMode="numeric"
          nextName="purchasePrice"
        />
      </FieldPair>
      <MoneyField form={form} name="purchasePrice" label="Purchase price" />
      <DateField
        form={form}
        name="purchaseDate"
        label="Purchase date"
        isClearable
      />
    </>
  );
}
