import type { ReactElement } from 'react';

import { PasswordField } from '@/components/form';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

export const EMPTY_PASSWORD_CHANGE = { currentPassword: '', newPassword: '', repeatedPassword: '' };

interface PasswordChangeFieldsProps {
  form: SchemaForm<typeof EMPTY_PASSWORD_CHANGE>;
  currentPasswordLabel: string;
}

export function PasswordChangeFields({
  form,
  currentPasswordLabel,
}: PasswordChangeFieldsProps): ReactElement {
  return (
    <>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={currentPasswordLabel}
        autoComplete="current-password"
        {...form.getNextFieldProps('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('choosePassword.lengthHint')}
        autoComplete="new-password"
        {...form.getNextFieldProps('repeatedPassword')}
      />
      <PasswordField
        control={form.control}
        name="repeatedPassword"
        label={t('account.password.repeated')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </>
  );
}
