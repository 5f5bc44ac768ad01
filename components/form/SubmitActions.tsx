import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button, type ButtonProps } from '@/components/ui';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { FormError } from './FieldMessage';

interface SubmitActionsProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  form: Pick<SchemaForm<FieldValues>, 'submit' | 'isSubmitting' | 'errorMessage'>;
}

/** The footer of a form: the failure of its last submission, above its submit button. */
export function SubmitActions({ form, ...buttonProps }: SubmitActionsProps): ReactElement {
  return (
    <>
      <FormError message={form.errorMessage} />
      <Button {...buttonProps} onPress={form.submit} isLoading={form.isSubmitting} />
    </>
  );
}

export function SaveActions({ form }: Pick<SubmitActionsProps, 'form'>): ReactElement {
  return <SubmitActions form={form} icon="check" label={t('common.save')} />;
}
