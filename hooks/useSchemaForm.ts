import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { AnyObjectSchema, InferType } from 'yup';

import { showToast } from '@/components/ui';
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
  /** A failure that belongs to no field, or a pointer to an error that can be out of view. */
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

  // The user can leave while `onSubmit` runs; its failure is then shown as a toast.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function showFailure(error: unknown): void {
    const code = getErrorCode(error);
    if (code === 'unexpected') reportError(error, 'form');
    if (!isMounted.current) {
      showToast({ tone: 'danger', title: t('common.saveFailed'), message: getErrorCodeText(code) });
    } else if (error instanceof AppError && error.field !== null && error.field in defaultValues) {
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

  const { errors, isDirty, isSubmitting } = form.formState;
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
    errorMessage: errorMessage ?? (hasUnfocusableError(errors) ? t('common.checkFields') : null),
  };
}

/** An invalid text field scrolls into view by taking the focus. A choice or a date field cannot. */
function hasUnfocusableError(errors: FieldErrors): boolean {
  return Object.values(errors).some((error) => error && !(error as FieldError).ref?.focus);
}
