import { useState, type ReactElement } from 'react';

import { EmailField, PasswordField } from '@/components/form';
import { Button, Notice, Screen } from '@/components/ui';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { credentialsSchema } from '@/domain/schemas/session';
import { useUnsentOperationCount } from '@/hooks/ownDevice';
import { useServices } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { BrandBanner } from './BrandBanner';
import { PasswordResetSheet } from './PasswordResetSheet';
import { SignInFailure } from './SignInFailure';

export function SignInScreen({ signOutReason }: { signOutReason: ErrorCode | null }): ReactElement {
  const { session } = useServices();
  const unsentCount = useUnsentOperationCount();
  const [errorCode, setErrorCode] = useState(signOutReason);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const form = useSchemaForm({
    schema: credentialsSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(credentials) {
      setErrorCode(null);
      try {
        await session.signIn(credentials);
      } catch (error) {
        setErrorCode(getErrorCode(error));
        throw error;
      }
    },
  });

  return (
    <Screen header={<BrandBanner title={t('common.appName')} subtitle={t('signIn.tagline')} />}>
      {errorCode && <SignInFailure errorCode={errorCode} />}
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="upload-cloud"
          title={t('signIn.unsent', { count: unsentCount })}
          message={t('signIn.unsentHint')}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoComplete="email"
        {...form.getNextFieldProps('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Button label={t('signIn.submit')} onPress={form.submit} isLoading={form.isSubmitting} />
      <Button
        variant="text"
        label={t('signIn.forgotPassword')}
        onPress={() => setIsResetOpen(true)}
      />
      {isResetOpen && (
        <PasswordResetSheet email={form.getValues('email')} onClose={() => setIsResetOpen(false)} />
      )}
    </Screen>
  );
}
