import { yupResolver } from '@hookform/resolvers/yup';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, ObjectSchema } from 'yup';
import { getErrorMessage } from '../api/errors';
import { type Action, useAction, useAnnouncement } from '../ui';

export interface FormModel<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  submit: Action;
  /** Why the last submission failed, in the user's words. */
  submitError: string | undefined;
}

interface FormOptions<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: NoInfer<Values>;
  onSubmit(values: NoInfer<Values>): Promise<unknown>;
}

export function useFormModel<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values>): FormModel<Values> {
  const form = useForm<Values>({
    resolver: yupResolver(schema as AnyObjectSchema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  const submit = useAction(
    form.handleSubmit(async values => {
      try {
        await onSubmit(values);
      } catch (error) {
        form.setError('root', { message: getErrorMessage(error) });
      }
    }),
  );

  const submitError = form.formState.errors.root?.message;
  useAnnouncement(submitError);

  return { ...form, submit, submitError };
}
