import type { Finding } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import {
  type FormModel,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows, useSession } from '../../../shared/sync';
import {
  type FindingFormValues,
  findingSchema,
  getFindingFormValues,
  parseFindingForm,
} from '../domain/findingForm';

const OWNER_FINDING_FIELDS = {
  evidenceQuote: '',
  evidencePage: null,
  hasEvidenceImage: false,
  isDismissed: false,
};

export function useFindingForm(
  reportId: string,
  finding: Finding | undefined,
): FormModel<FindingFormValues> {
  const navigation = useStackNavigation();
  const { writer } = useSession();
  const report = findById(useRows().reports, reportId);
  const { draft, saveChanges } = useRowDraft('findings', finding);

  return useFormModel({
    schema: findingSchema,
    defaultValues: getFindingFormValues(draft),
    async onSubmit(values) {
      const fields = parseFindingForm(values);
      if (finding) {
        await saveChanges(fields);
        navigation.goBack();
      } else if (report) {
        const { id } = await writer.createRow(
          'findings',
          { ...fields, homeId: report.homeId, reportId },
          { localFields: OWNER_FINDING_FIELDS },
        );
        navigation.replace('FindingDetail', { findingId: id });
      }
    },
  });
}
