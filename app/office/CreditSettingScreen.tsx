import type { ReactElement } from 'react';

import { SaveFormScreen, RadioField } from '@/components/form';
import { Notice, SectionHeader, showToast } from '@/components/ui';
import { creditPolicySchema } from '@/domain/schemas/organization';
import { CREDIT_POLICIES } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useCompany } from '@/hooks/services';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/lib/i18n';

const POLICY_ICONS = { warn: 'alert-triangle', block: 'slash' } as const;
const POLICY_OPTIONS = CREDIT_POLICIES.map((value) => ({
  value,
  icon: POLICY_ICONS[value],
  label: t(`creditSetting.policies.${value}`),
  description: t(`creditSetting.descriptions.${value}`),
}));

export function CreditSettingScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const { creditPolicy } = useCompany();
  const saveCreditPolicy = useMutatingCall('saveCreditPolicy');
  const form = useSchemaForm({
    schema: creditPolicySchema,
    defaultValues: { creditPolicy },
    async onSubmit(request) {
      await saveCreditPolicy(request);
      showToast({ tone: 'success', title: t('common.saved') });
      closeScreen();
    },
  });

  return (
    <SaveFormScreen title={t('creditSetting.title')} form={form}>
      <SectionHeader title={t('creditSetting.question')} />
      <RadioField control={form.control} name="creditPolicy" options={POLICY_OPTIONS} />
      <Notice tone="info" title={t('creditSetting.scope')} message={t('creditSetting.scopeHint')} />
    </SaveFormScreen>
  );
}
