import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { LIMITS } from '../../../shared/api/limits';
import type { Document, DocumentType } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import {
  ChipField,
  FormScreen,
  RejectionNotice,
  SelectField,
  TextField,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { createTextRule } from '../../../shared/forms/rules';
import { DeletedState } from '../../../shared/layout';
import {
  type ScreenProps,
  useStackNavigation,
} from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { DOCUMENT_TYPE_OPTIONS } from '../domain/documentTypes';

const schema = object({
  name: createTextRule(LIMITS.shortTextLength).required(
    'Give this document a name.',
  ),
  type: string<DocumentType>().required(),
  projectId: string().defined(),
});

const NO_PROJECT = { value: '', label: 'No project' };

function DocumentForm({ document }: { document: Document }): ReactElement {
  const navigation = useStackNavigation();
  const { projects } = useRows();
  const { draft = document, saveChanges } = useRowDraft('documents', document);
  const form = useFormModel({
    schema,
    defaultValues: {
      name: draft.name,
      type: draft.type,
      projectId: draft.projectId ?? '',
    },
    async onSubmit(values) {
      await saveChanges({ ...values, projectId: values.projectId || null });
      navigation.goBack();
    },
  });

  const projectOptions = projects
    .filter(project => project.homeId === document.homeId)
    .map(project => ({ value: project.id, label: project.title }))
    .sort((left, right) => left.label.localeCompare(right.label));

  return (
    <FormScreen form={form}>
      <RejectionNotice resource="documents" rowId={document.id} />
      <TextField form={form} name="name" label="Name" />
      <ChipField
        form={form}
        name="type"
        label="Type"
        options={DOCUMENT_TYPE_OPTIONS}
      />
      <SelectField
        form={form}
        name="projectId"
        label="Project"
        options={[NO_PROJECT, ...projectOptions]}
      />
    </FormScreen>
  );
}

export function DocumentFormScreen({
  route,
}: ScreenProps<'DocumentForm'>): ReactElement {
  const document = findById(useRows().documents, route.params.documentId);
  return document ? (
    <DocumentForm document={document} />
  ) : (
    <DeletedState noun="document" />
  );
}
