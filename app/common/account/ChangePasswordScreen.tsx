import type { ReactElement } from 'react';

import { SaveFormScreen } from '@/components/form';
import { showToast } from '@/components/ui';
import { passwordChangeSchema } from '@/domain/schemas/session';
import { useWorkspace } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';
import { changePassword } from '@/services/session/passwords';

import { EMPTY_PASSWORD_CHANGE, PasswordChangeFields } from './PasswordChangeFields';

export function ChangePasswordScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const workspace = useWorkspace();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: EMPTY_PASSWORD_CHANGE,
    async onSubmit({ currentPassword, newPassword }) {
      await changePassword(workspace, currentPassword, newPassword);
      showToast({ tone: 'success', title: t('account.password.changed') });
      closeScreen();
    },
  });

  return (
    <SaveFormScreen title={t('account.password.title')} form={form}>
      <PasswordChangeFields form={form} currentPasswordLabel={t('account.password.current')} />
    </SaveFormScreen>
  );
}
