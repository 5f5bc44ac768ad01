import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState, ItemList, ListScreen, SectionHeader, StackHeader } from '@/components/ui';
import { SettlementRow } from '@/components/vans/SettlementRow';
import { UnsettledCash } from '@/components/vans/UnsettledCash';
import { VanFigures } from '@/components/vans/VanFigures';
import { useProjection } from '@/hooks/delegateRecords';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

import { SettleButton } from './SettleButton';

export function SettlementsScreen({ navigation }: ScreenProps<'Settlements'>): ReactElement {
  const { sync } = useWorkspace();
  const van = useProjection((projection) => projection.van);
  const settlements = useProjection((projection) => projection.settlements);
  const header = (
    <StackHeader title={t('settlement.listTitle')}>
      <UnsettledCash van={van} />
    </StackHeader>
  );
  return (
    <ListScreen header={header} footer={<SettleButton />}>
      <ItemList
        items={orderBy([...settlements.values()], ['index'], ['desc'])}
        renderItem={(settlement) => (
          <SettlementRow
            settlement={settlement}
            onPress={() => navigation.navigate('Settlement', { settlementId: settlement.id })}
          />
        )}
        header={
          <>
            <VanFigures van={van} />
            {settlements.size > 0 && <SectionHeader title={t('settlement.earlier')} />}
          </>
        }
        placeholder={
          <EmptyState
            icon="clipboard"
            title={t('settlement.empty')}
            hint={t('settlement.emptyHint')}
          />
        }
        onRefresh={() => sync.runSync()}
      />
    </ListScreen>
  );
}
