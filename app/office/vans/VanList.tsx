import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { countBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { Badge, EmptyState, IconCircle, ItemList, ListRow } from '@/components/ui';
import { listFleetVans } from '@/domain/fleet';
import type { Settlement, Van } from '@/domain/types';
import { useDelegateNameLookup, useDelegates, useUsersQuery } from '@/hooks/users';
import { useToday } from '@/hooks/useToday';
import { formatAmount, formatNumber, getInitials } from '@/lib/format';
import { t } from '@/lib/i18n';
import { describeLastSettlement } from '@/lib/vanText';

interface VanListProps {
  query: UseQueryResult<Van[]>;
  submittedSettlements: Settlement[];
}

export function VanList({ query, submittedSettlements }: VanListProps): ReactElement {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const today = useToday();
  const usersQuery = useUsersQuery();
  const delegates = useDelegates();
  const getDelegateName = useDelegateNameLookup();
  const submittedCounts = countBy(submittedSettlements, (settlement) => settlement.delegateId);

  function renderVan(van: Van): ReactElement {
    const {
      delegateId,
      unsettledAmounts: { cash, cheque },
    } = van;
    const name = getDelegateName(delegateId);
    const submittedCount = submittedCounts[delegateId] ?? 0;
    const details = [describeLastSettlement(van, today)];
    if (cheque !== 0) details.push(t('vans.chequeAmount', { amount: formatAmount(cheque) }));
    return (
      <ListRow
        leading={<IconCircle text={getInitials(name)} />}
        title={name}
        subtitle={details.join('\n')}
        value={formatAmount(cash)}
        valueColor={cash === 0 ? 'textMuted' : 'warning'}
        trailing={
          submittedCount > 0 && (
            <Badge
              tone="accent"
              label={t('vans.toApproveCount', { formattedCount: formatNumber(submittedCount) })}
            />
          )
        }
        onPress={() => navigation.navigate('Van', { delegateId })}
      />
    );
  }

  return (
    <ItemList
      items={query.data && usersQuery.data ? listFleetVans(delegates, query.data) : []}
      renderItem={renderVan}
      header={query.isRefetchError && <StaleDataNotice query={query} />}
      placeholder={
        <QueryGate query={query}>
          <QueryGate query={usersQuery}>
            <EmptyState icon="truck" title={t('vans.empty')} hint={t('vans.emptyHint')} />
          </QueryGate>
        </QueryGate>
      }
      onRefresh={() => queryClient.invalidateQueries()}
    />
  );
}
