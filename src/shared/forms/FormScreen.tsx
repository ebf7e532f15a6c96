import { type ReactElement, type ReactNode, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NeedsConnection, ScrollContent, StackScreen } from '../layout';
import { useStackNavigation } from '../navigation/routes';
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
  /** Closes the form once the row that it edits no longer exists. */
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
  const navigation = useStackNavigation();
  const scrollView = useScrollToFocusedInput();
  const isBlocked = !useIsOnline() && isConnectionRequired;
  const { submit, submitError, formState } = form;

  useDiscardGuard(
    formState.isDirty &&
      shouldConfirmDiscard &&
      !submit.isRunning &&
      !isRowDeleted,
  );
  useEffect(() => {
    if (isRowDeleted) {
      navigation.goBack();
    }
  }, [isRowDeleted, navigation]);

  const footer = (
    <>
      {submitError !== undefined && (
        <Notice tone="destructive" title={submitError} />
      )}
      {isBlocked && <NeedsConnection />}
      <Button
        label={submitLabel}
        isBusy={submit.isRunning}
        isDisabled={isBlocked}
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
