import { useState, type ReactElement } from 'react';

import { showToast } from '@/components/ui';
import { passwordChangeSchema } from '@/domain/schemas/session';
import { useWorkspace } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';
import { replaceTemporaryPassword } from '@/services/session/passwords';

import { RequiredFormScreen } from './RequiredFormScreen';
import {
  EMPTY_PASSWORD_CHANGE,
  PasswordChangeFields,
} from '../common/account/PasswordChangeFields';
import { SignOutDialog } from '../common/account/SignOutDialog';

export function ChoosePasswordScreen(): ReactElement {
  const workspace = useWorkspace();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: EMPTY_PASSWORD_CHANGE,
    async onSubmit({ currentPassword, newPassword }) {
      await replaceTemporaryPassword(workspace, currentPassword, newPassword);
      showToast({ tone: 'success', title: t('account.password.changed') });
    },
  });

  return (
    <RequiredFormScreen
      title={t('choosePassword.title')}
      subtitle={t('choosePassword.subtitle')}
      submitLabel={t('choosePassword.submit')}
      form={form}
      onSignOut={() => setIsSignOutOpen(true)}
    >
      <PasswordChangeFields form={form} currentPasswordLabel={t('people.password.title')} />
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </RequiredFormScreen>
  );
}
