import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { array, mixed, object, string } from 'yup';
import { formatDate, getToday } from '../../../shared/format/dates';
import { DateField, FormScreen, useFormModel } from '../../../shared/forms';
import { pastDateRule } from '../../../shared/forms/rules';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { LocalFile } from '../../../shared/services';
import { createDocumentName, isPdf } from '../../documents';
import { HomeSelectField, useSelectedHome } from '../../homes';
import { ReportFilesField } from '../components/ReportFilesField';
import { useImporter } from '../hooks/importer';

const schema = object({
  files: array(mixed<LocalFile>().required())
    .required()
    .min(1, 'Add the report first.'),
  homeId: string().required('Choose a home.'),
  inspectionDate: pastDateRule,
});

export function ImportReportScreen({
  navigation,
}: ScreenProps<'ImportReport'>): ReactElement {
  const importer = useImporter();
  const { home, selectHome } = useSelectedHome();
  const form = useFormModel({
    schema,
    defaultValues: {
      files: [],
      homeId: home?.id ?? '',
      inspectionDate: getToday(),
    },
    async onSubmit(values) {
      const pdf = values.files.find(isPdf);
      const name = pdf
        ? createDocumentName(pdf, 'inspection')
        : `Inspection, ${formatDate(values.inspectionDate)}`;
      await importer.startImport({ ...values, name });
      selectHome(values.homeId);
      navigation.popTo('Tabs', {
        screen: 'Home',
        params: { section: 'report' },
      });
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'files',
  });

  return (
    <FormScreen form={form} submitLabel="Import" isConnectionRequired>
      <ReportFilesField
        files={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
      <HomeSelectField form={form} name="homeId" />
      <DateField
        form={form}
        name="inspectionDate"
        label="Inspection date"
        hint="It is usually on the report's first page."
      />
    </FormScreen>
  );
}
