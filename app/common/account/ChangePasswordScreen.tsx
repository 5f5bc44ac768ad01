import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { DiscardGuard, FormError, PasswordField } from '@/components/form';
import { Button, Screen, showToast, StackHeader } from '@/components/ui';
import { passwordChangeSchema } from '@/domain/schemas/session';
import { useWorkspace } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';
import { changePassword } from '@/services/session/passwords';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    async onSubmit({ currentPassword, newPassword }) {
      await changePassword(workspace, currentPassword, newPassword);
      showToast({ tone: 'success', title: t('account.password.changed') });
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('account.password.title')} />}
      footer={
        <>
          <FormError message={form.errorMessage} />
          <Button
            icon="check"
            label={t('common.save')}
            onPress={form.submit}
            isLoading={form.isSubmitting}
          />
        </>
      }
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.password.current')}
        autoComplete="current-password"
        {...form.getNextFieldProps('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('account.password.new')}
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
      <DiscardGuard isDirty={form.hasUnsavedInput} />
    </Screen>
  );
}
