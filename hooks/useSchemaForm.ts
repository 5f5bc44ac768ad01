import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { AnyObjectSchema, InferType } from 'yup';

import { AppError, getErrorCode } from '@/domain/errors';
import { getErrorCodeText } from '@/lib/errorText';
import { t } from '@/lib/i18n';

import { usePlatform } from './services';

interface SchemaFormOptions<Schema extends AnyObjectSchema, Values> {
  schema: Schema;
  /** What the fields hold: text, also for numbers. `schema` casts it to the submitted input. */
  defaultValues: Values;
  onSubmit(input: InferType<Schema>): Promise<unknown> | void;
  /** Replaces the default text for a submission that fails without a connection. */
  offlineMessage?: string;
}

export interface SchemaForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  /** Returns the props that make a field's return key move to the field `name`. */
  getNextFieldProps(
    name: FieldPath<Values>,
  ): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;
  isSubmitting: boolean;
  /** True while leaving would lose input. False during `onSubmit`, so that it can navigate. */
  hasUnsavedInput: boolean;
  /** The text of a failure that belongs to no field. */
  errorMessage: string | null;
}

/** A form that validates with a domain schema, keeps its input after a failure, and submits once. */
export function useSchemaForm<Schema extends AnyObjectSchema, Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  offlineMessage = t('common.saveNeedsConnection'),
}: SchemaFormOptions<Schema, Values>): SchemaForm<Values> {
  const { reportError } = usePlatform();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmitRunning = useRef(false);
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  function showFailure(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'unexpected') reportError(error, 'form');
    if (error instanceof AppError && error.field !== null && error.field in defaultValues) {
      form.setError(
        error.field as FieldPath<Values>,
        { message: `errors.${code}` },
        { shouldFocus: true },
      );
    } else {
      setErrorMessage(code === 'unreachable' ? offlineMessage : getErrorCodeText(code));
    }
  }

  async function submitForm(): Promise<void> {
    // Two taps can arrive before `isSubmitting` has rendered.
    if (isSubmitRunning.current) return;
    isSubmitRunning.current = true;
    setErrorMessage(null);
    await form
      .handleSubmit((input) => onSubmit(input))()
      .catch(showFailure);
    isSubmitRunning.current = false;
  }

  const { isDirty, isSubmitting } = form.formState;
  return {
    ...form,
    submit: () => void submitForm(),
    getNextFieldProps: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
    isSubmitting,
    hasUnsavedInput: isDirty && !isSubmitting,
    errorMessage,
  };
}
