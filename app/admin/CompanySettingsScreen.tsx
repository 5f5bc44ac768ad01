import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { SaveFormScreen, SwitchField, TextField } from '@/components/form';
import { SectionHeader, showToast } from '@/components/ui';
import { companySettingsSchema } from '@/domain/schemas/organization';
import { useMutatingCall } from '@/hooks/callables';
import { useDocumentsQuery } from '@/hooks/documents';
import { useCompany } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

import { CompanyFields } from '../common/CompanyFields';

export function CompanySettingsScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const company = useCompany();
  const hasInvoices = useHasDocuments('invoices');
  const hasPayments = useHasDocuments('payments');
  const hasOpeningBalances = useHasDocuments('openingBalances');
  const saveCompanySettings = useMutatingCall('saveCompanySettings');
  const form = useSchemaForm({
    schema: companySettingsSchema,
    defaultValues: {
      name: company.name,
      currency: company.currency,
      taxRate: String(company.taxRate),
      address: company.address ?? '',
      phone: company.phone ?? '',
      taxNumber: company.taxNumber ?? '',
      invoiceFooter: company.invoiceFooter ?? '',
      tracksVanStock: company.tracksVanStock,
    },
    async onSubmit(settings) {
      await saveCompanySettings(settings);
      showToast({ tone: 'success', title: t('common.saved') });
      closeScreen();
    },
  });
  // A currency that was edited before the queries resolved stays editable, so it can be restored.
  const isCurrencyLocked =
    (hasInvoices || hasPayments || hasOpeningBalances) && !form.formState.dirtyFields.currency;

  return (
    <SaveFormScreen title={t('company.settings')} form={form}>
      <FormProvider {...form}>
        <CompanyFields isCurrencyLocked={isCurrencyLocked} />
      </FormProvider>
      <SwitchField
        control={form.control}
        name="tracksVanStock"
        label={t('vanStock.setting')}
        hint={t('vanStock.settingHint')}
      />
      <SectionHeader title={t('company.invoiceDetails')} />
      <TextField control={form.control} name="address" label={t('company.address')} multiline />
      <TextField
        control={form.control}
        name="phone"
        label={t('company.phone')}
        inputMode="tel"
        {...form.getNextFieldProps('taxNumber')}
      />
      <TextField
        control={form.control}
        name="taxNumber"
        label={t('company.taxNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getNextFieldProps('invoiceFooter')}
      />
      <TextField
        control={form.control}
        name="invoiceFooter"
        label={t('company.invoiceFooter')}
        multiline
      />
    </SaveFormScreen>
  );
}

function useHasDocuments(collection: 'invoices' | 'payments' | 'openingBalances'): boolean {
  const { data = [] } = useDocumentsQuery({ collection, filters: [], limit: 1 });
  return data.length > 0;
}
