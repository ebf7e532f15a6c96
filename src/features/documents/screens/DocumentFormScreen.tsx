import type { ReactElement } from 'react';
import { findById } from '../../../shared/collections';
import {
  ChipField,
  FormScreen,
  RejectionNotice,
  SelectField,
  TextField,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { DOCUMENT_TYPE_OPTIONS } from '../domain/documentTypes';
import { useDocumentForm } from '../hooks/useDocumentForm';

const NO_PROJECT = { value: '', label: 'No project' };

export function DocumentFormScreen({
  route,
}: ScreenProps<'DocumentForm'>): ReactElement {
  const { documents, projects } = useRows();
  const document = findById(documents, route.params.documentId);
  const form = useDocumentForm(document);

  const projectOptions = projects
    .filter(project => project.homeId === document?.homeId)
    .map(project => ({ value: project.id, label: project.title }))
    .sort((left, right) => left.label.localeCompare(right.label));

  return (
    <FormScreen form={form} isRowDeleted={!document}>
      <RejectionNotice resource="documents" rowId={document?.id} />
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
