import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import { SettlementDetails } from '@/components/vans/SettlementDetails';
import { useProjection } from '@/hooks/delegateRecords';
import { useUser, useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

export function SettlementScreen({ navigation, route }: ScreenProps<'Settlement'>): ReactElement {
  const { settlementId, isNew } = route.params;
  const { sync } = useWorkspace();
  const { name } = useUser();
  const settlement = useProjection((projection) => projection.settlements.get(settlementId));
  const returnToToday = (): void => navigation.popTo('Tabs', { screen: 'Today' });
  return (
    <Screen
      header={<StackHeader title={t('settlement.title')} subtitle={settlement?.number} />}
      footer={isNew && <Button icon="check" label={t('common.done')} onPress={returnToToday} />}
      onRefresh={() => sync.runSync()}
    >
      {settlement ? (
        <SettlementDetails settlement={settlement} delegateName={name} />
      ) : (
        <EmptyState icon="file" tone="textMuted" title={t('settlement.notFound')} />
      )}
    </Screen>
  );
}
