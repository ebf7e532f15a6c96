import type { ReactElement } from 'react';
import { findById, isMissing } from '../../../shared/collections';
import {
  ChipField,
  FieldPair,
  FormScreen,
  MoneyField,
  RejectionNotice,
  SelectField,
  TextField,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { Disclaimer } from '../../../shared/ui';
import { PRIORITY_OPTIONS } from '../../projects';
import { TRADE_OPTIONS } from '../domain/trades';
import { useFindingForm } from '../hooks/useFindingForm';

export function FindingFormScreen({
  route,
}: ScreenProps<'FindingForm'>): ReactElement {
  const { reportId, findingId } = route.params;
  const { findings, reports } = useRows();
  const form = useFindingForm(reportId, findById(findings, findingId));

  return (
    <FormScreen
      form={form}
      isRowDeleted={
        isMissing(reports, reportId) || isMissing(findings, findingId)
      }
    >
      <RejectionNotice resource="findings" rowId={findingId} />
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="What is wrong"
        nextName="location"
      />
      <TextField
        form={form}
        name="location"
        label="Location"
        placeholder="Where in the house"
      />
      <ChipField
        form={form}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      <SelectField
        form={form}
        name="trade"
        label="Who to call"
        options={TRADE_OPTIONS}
      />
      <FieldPair>
        <MoneyField
          form={form}
          name="costLow"
          label="Cost, low"
          nextName="costHigh"
          dependentName="costHigh"
        />
        <MoneyField form={form} name="costHigh" label="Cost, high" />
      </FieldPair>
      <TextField form={form} name="explanation" label="Explanation" multiline />
      <Disclaimer />
    </FormScreen>
  );
}
