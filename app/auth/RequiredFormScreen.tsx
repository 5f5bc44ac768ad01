import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SubmitActions } from '@/components/form';
import { Button, Screen } from '@/components/ui';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { BrandBanner } from './BrandBanner';

interface RequiredFormScreenProps<Values extends FieldValues> {
  title: string;
  subtitle: string;
  submitLabel: string;
  form: SchemaForm<Values>;
  onSignOut(): void;
  children: ReactNode;
}

/** A form between sign-in and the tabs. The user either submits it or signs out. */
export function RequiredFormScreen<Values extends FieldValues>({
  title,
  subtitle,
  submitLabel,
  form,
  onSignOut,
  children,
}: RequiredFormScreenProps<Values>): ReactElement {
  return (
    <Screen header={<BrandBanner title={title} subtitle={subtitle} />}>
      {children}
      <SubmitActions form={form} label={submitLabel} />
      <Button
        variant="text"
        label={t('account.signOut.action')}
        onPress={onSignOut}
        isDisabled={form.isSubmitting}
      />
    </Screen>
  );
}
