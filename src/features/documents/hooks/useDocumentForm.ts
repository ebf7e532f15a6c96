import { type InferType, object, string } from 'yup';
import { LIMITS } from '../../../shared/api/limits';
import type { Document, DocumentType } from '../../../shared/api/types';
import {
  type FormModel,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { createTextRule } from '../../../shared/forms/rules';
import { useStackNavigation } from '../../../shared/navigation/routes';

const schema = object({
  name: createTextRule(LIMITS.shortTextLength).required(
    'Give this document a name.',
  ),
  type: string<DocumentType>().required(),
  projectId: string().defined(),
});

export function useDocumentForm(
  document: Document | undefined,
): FormModel<InferType<typeof schema>> {
  const navigation = useStackNavigation();
  const { draft, saveChanges } = useRowDraft('documents', document);
  return useFormModel({
    schema,
    defaultValues: {
      name: draft?.name ?? '',
      type: draft?.type ?? 'other',
      projectId: draft?.projectId ?? '',
    },
    async onSubmit(values) {
      await saveChanges({ ...values, projectId: values.projectId || null });
      navigation.goBack();
    },
  });
}
