import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { getCodeMessage } from '../api/errors';
import { NeedsConnection, ScrollContent, StackScreen } from '../layout';

import { useDiscardGuard } from '../navigation/useDiscardGuard';
import { useIsOnline } from '../sync';
import { Button, Notice } from '../ui';
import type { FormModel } from './useFormModel';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface FormScreenProps<Values extends FieldValues> {
  form: FormModel<Values>;
  submitLabel?: string;
  shouldConfirmDiscard?: boolean;
  isConnectionRequired?: boolean;
  /** The fields then stay, so that the user can copy what they typed. */
  isRowDeleted?: boolean;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel = 'Save',
  shouldConfirmDiscard = true,
  isConnectionRequired = false,
  isRowDeleted = false,
  children,
}: FormScreenProps<Values>): ReactElement {
  const scrollView = useScrollToFocusedInput();
  const isBlocked = !useIsOnline() && isConnectionRequired;
  const { submit, submitError, formState } = form;

  useDiscardGuard(
    formState.isDirty &&
      shouldConfirmDiscard &&
      !submit.isRunning &&
      !isRowDeleted,
  );

  const footer = (
    <>
      {submitError !== undefined && (
        <Notice tone="destructive" title={submitError} />
      )}
      {isRowDeleted && (
        <Notice tone="caution" title={getCodeMessage('not_found')} />
      )}
      {isBlocked && <NeedsConnection />}
      <Button
        label={submitLabel}
        isBusy={submit.isRunning}
        isDisabled={isBlocked || isRowDeleted}
        onPress={submit.run}
      />
    </>
  );
  return (
    <StackScreen footer={footer}>
      <ScrollContent ref={scrollView}>{children}</ScrollContent>
    </StackScreen>
  );
}
