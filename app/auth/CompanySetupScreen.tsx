import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { DiscardDialog } from '@/components/ui';
import { companySetupSchema } from '@/domain/schemas/organization';
import { useServices } from '@/hooks/services';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { RequiredFormScreen } from './RequiredFormScreen';
import { CompanyFields } from '../common/CompanyFields';

export function CompanySetupScreen(): ReactElement {
  const { session, dependencies } = useServices();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const form = useSchemaForm({
    schema: companySetupSchema,
    defaultValues: { name: '', currency: '', taxRate: '' },
    async onSubmit(request) {
      await dependencies.backend.callFunction('setupCompany', request);
      await session.reloadAccount();
    },
  });
  const signOut = (): void => void session.signOut();

  return (
    <RequiredFormScreen
      title={t('company.setup.title')}
      subtitle={t('company.setup.subtitle')}
      submitLabel={t('company.setup.submit')}
      form={form}
      onSignOut={form.hasUnsavedInput ? () => setIsDiscardOpen(true) : signOut}
    >
      <FormProvider {...form}>
        <CompanyFields />
      </FormProvider>
      {isDiscardOpen && (
        <DiscardDialog onConfirm={signOut} onCancel={() => setIsDiscardOpen(false)} />
      )}
    </RequiredFormScreen>
  );
}
