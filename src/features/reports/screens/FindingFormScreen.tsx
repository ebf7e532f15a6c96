import type { ReactElement } from 'react';
import type { Report } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import {
  ChipField,
  FieldPair,
  FormScreen,
  MoneyField,
  RejectionNotice,
  SelectField,
  TextField,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { DeletedState } from '../../../shared/layout';
import {
  type ScreenProps,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import { useRows, useSession } from '../../../shared/sync';
import { Disclaimer } from '../../../shared/ui';
import { PRIORITY_OPTIONS } from '../../projects';
import {
  findingSchema,
  getFindingFormValues,
  parseFindingForm,
} from '../domain/findingForm';
import { TRADE_OPTIONS } from '../domain/trades';

const OWNER_FINDING_FIELDS = {
  evidenceQuote: '',
  evidencePage: null,
  hasEvidenceImage: false,
  isDismissed: false,
};

function FindingForm({
  report,
  findingId,
}: {
  report: Report;
  findingId?: string;
}): ReactElement {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const finding = findById(useRows().findings, findingId);
  const { draft, saveChanges } = useRowDraft('findings', finding);

  const form = useFormModel({
    schema: findingSchema,
    defaultValues: getFindingFormValues(draft),
    async onSubmit(values) {
      const fields = parseFindingForm(values);
      if (finding) {
        await saveChanges(fields);
        navigation.goBack();
      } else {
        const { id } = await writer.createRow(
          'findings',
          { ...fields, homeId: report.homeId, reportId: report.id },
          { localFields: OWNER_FINDING_FIELDS },
        );
        navigation.replace('FindingDetail', { findingId: id });
      }
    },
  });

  return (
    <FormScreen form={form} isRowDeleted={findingId !== undefined && !finding}>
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

export function FindingFormScreen({
  route,
}: ScreenProps<'FindingForm'>): ReactElement {
  const report = findById(useRows().reports, route.params.reportId);
  return report ? (
    <FindingForm report={report} findingId={route.params.findingId} />
  ) : (
    <DeletedState noun="report" />
  );
}
