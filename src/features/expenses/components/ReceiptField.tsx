import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { findById } from '../../../shared/collections';
import { compareNewestFirst } from '../../../shared/format/dates';
import {
  FieldLayout,
  type FormModel,
  SelectField,
} from '../../../shared/forms';
import { useRows } from '../../../shared/sync';
import { Button, useDialogs } from '../../../shared/ui';
import { DocumentCard, LocalFileCard, useFileSources } from '../../documents';
import type { ExpenseFormValues } from '../domain/expenseForm';

const NO_DOCUMENT = { value: '', label: 'Choose a document' };

interface ReceiptFieldProps {
  form: FormModel<ExpenseFormValues>;
  homeId: string;
}

export function ReceiptField({
  form,
  homeId,
}: ReceiptFieldProps): ReactElement {
  const { showMenu } = useDialogs();
  const listFileSources = useFileSources();
  const documents = useRows().documents.filter(
    document => document.homeId === homeId,
  );
  const { field: fileField } = useController({
    control: form.control,
    name: 'receiptFile',
  });
  const { field: documentField } = useController({
    control: form.control,
    name: 'documentId',
  });
  const receipt = findById(documents, documentField.value);

  if (fileField.value) {
    return (
      <FieldLayout label="Receipt">
        <LocalFileCard
          file={fileField.value}
          type="receipt"
          onRemove={() => fileField.onChange(null)}
        />
      </FieldLayout>
    );
  }
  if (receipt) {
    return (
      <FieldLayout label="Receipt">
        <DocumentCard
          document={receipt}
          onRemove={() => documentField.onChange('')}
        />
      </FieldLayout>
    );
  }

  const options = documents
    .sort((left, right) =>
      compareNewestFirst(left.uploadedAt, right.uploadedAt),
    )
    .map(document => ({ value: document.id, label: document.name }));
  return (
    <>
      <FieldLayout label="Receipt">
        <Button
          label="Add a receipt"
          variant="secondary"
          icon={Paperclip}
          onPress={() =>
            showMenu('Receipt', listFileSources(fileField.onChange))
          }
        />
      </FieldLayout>
      {options.length > 0 && (
        <SelectField
          form={form}
          name="documentId"
          label="Or use one you have saved"
          options={[NO_DOCUMENT, ...options]}
        />
      )}
    </>
  );
}
