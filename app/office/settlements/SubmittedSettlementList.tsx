import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { EmptyState, ItemList } from '@/components/ui';
import { SettlementRow } from '@/components/vans/SettlementRow';
import type { Settlement } from '@/domain/types';
import { useDelegateNameLookup } from '@/hooks/users';
import { t } from '@/lib/i18n';

export function SubmittedSettlementList({
  query,
}: {
  query: UseQueryResult<Settlement[]>;
}): ReactElement {
  const navigation = useNavigation();
  const getDelegateName = useDelegateNameLookup();
  return (
    <ItemList
      items={query.data ?? []}
      renderItem={(settlement) => (
        <SettlementRow
          settlement={settlement}
          delegateName={getDelegateName(settlement.delegateId)}
          onPress={() => navigation.navigate('SettlementReview', { settlementId: settlement.id })}
        />
      )}
      header={query.isRefetchError && <StaleDataNotice query={query} />}
      placeholder={
        <QueryGate query={query}>
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t('vans.nothingToApprove')}
            hint={t('vans.noSettlementsHint')}
          />
        </QueryGate>
      }
      onRefresh={query.refetch}
    />
  );
}
