import { useEffect, useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { StackHeader } from '@/components/ui';
import { useProjection } from '@/hooks/delegateRecords';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

import { SettlementForm } from './SettlementForm';

export function NewSettlementScreen({ navigation }: ScreenProps<'NewSettlement'>): ReactElement {
  const { dependencies } = useWorkspace();
  const [settlementId] = useState(() => dependencies.createId());
  const isSubmitted = useProjection((projection) => projection.settlements.has(settlementId));

  useEffect(() => {
    if (isSubmitted) navigation.replace('Settlement', { settlementId, isNew: true });
  }, [isSubmitted, navigation, settlementId]);

  // Submitting resets the expected amounts, so the form would show wrong differences as it closes.
  if (isSubmitted) return <StackHeader title={t('settlement.start')} />;
  return <SettlementForm settlementId={settlementId} />;
}
