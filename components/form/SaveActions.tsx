import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { FormError } from './FieldMessage';

/** The footer of a form: the failure of its last submission, above the Save button. */
export function SaveActions<Values extends FieldValues>({
  form,
}: {
  form: SchemaForm<Values>;
}): ReactElement {
  return (
    <>
      <FormError message={form.errorMessage} />
      <Button
        icon="check"
        label={t('common.save')}
        onPress={form.submit}
        isLoading={form.isSubmitting}
      />
    </>
  );
}
