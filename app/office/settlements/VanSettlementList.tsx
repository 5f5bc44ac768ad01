import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/ui';
import { SettlementRow } from '@/components/vans/SettlementRow';
import { useVanSettlementsQuery } from '@/hooks/vans';
import { t } from '@/lib/i18n';

import type { VanSectionProps } from '../vans/vanSection';

export function VanSettlementList({ delegateId, ...listProps }: VanSectionProps): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      {...listProps}
      query={useVanSettlementsQuery(delegateId)}
      renderItem={(settlement) => (
        <SettlementRow
          settlement={settlement}
          onPress={() => navigation.navigate('SettlementReview', { settlementId: settlement.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="clipboard"
          title={t('settlement.empty')}
          hint={t('vans.noSettlementsHint')}
        />
      }
    />
  );
}
