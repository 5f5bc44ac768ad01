import type { ReactElement } from 'react';

import { EmailField, SubmitActions } from '@/components/form';
import { Sheet, showToast, Text } from '@/components/ui';
import { passwordResetSchema } from '@/domain/schemas/session';
import { useServices } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';
import { requestPasswordReset } from '@/services/session/passwords';

export function PasswordResetSheet({
  email,
  onClose,
}: {
  email: string;
  onClose(): void;
}): ReactElement {
  const { backend } = useServices().dependencies;
  const form = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email },
    offlineMessage: t('errors.unreachable'),
    async onSubmit(input) {
      await requestPasswordReset(backend, input.email);
      showToast({
        tone: 'success',
        icon: 'mail',
        title: t('signIn.reset.sent'),
        message: t('signIn.reset.sentHint'),
      });
      onClose();
    },
  });

  return (
    <Sheet
      title={t('signIn.reset.title')}
      onClose={onClose}
      footer={<SubmitActions form={form} icon="send" label={t('signIn.reset.submit')} />}
    >
      <Text color="textMuted">{t('signIn.reset.hint')}</Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
