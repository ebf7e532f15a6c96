import type { ReactElement } from 'react';
import { object } from 'yup';
import { findById } from '../../../shared/collections';
import {
  DateField,
  FormScreen,
  RejectionNotice,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { pastDateRule } from '../../../shared/forms/rules';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';

const schema = object({ inspectionDate: pastDateRule });

export function ReportDateScreen({
  navigation,
  route,
}: ScreenProps<'ReportDate'>): ReactElement {
  const report = findById(useRows().reports, route.params.reportId);
  const { draft, saveChanges } = useRowDraft('reports', report);
  const form = useFormModel({
    schema,
    defaultValues: { inspectionDate: draft?.inspectionDate ?? '' },
    onSubmit: values => saveChanges(values).then(() => navigation.goBack()),
  });

  return (
    <FormScreen form={form} isRowDeleted={!report}>
      <RejectionNotice resource="reports" rowId={report?.id} />
      <DateField form={form} name="inspectionDate" label="Inspection date" />
    </FormScreen>
  );
}
