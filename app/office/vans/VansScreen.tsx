import { sumBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { HeadlineAmount } from '@/components/HeadlineAmount';
import { ListScreen, SegmentedControl, StackHeader } from '@/components/ui';
import { useSubmittedSettlementsQuery, useVansQuery } from '@/hooks/vans';
import { createCountOptions } from '@/lib/countOptions';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { VanList } from './VanList';
import { formatReviewCount } from '../review/reviewText';
import { SubmittedSettlementList } from '../settlements/SubmittedSettlementList';

type Section = 'vans' | 'settlements';

export function VansScreen(): ReactElement {
  const [section, setSection] = useState<Section>('vans');
  const vansQuery = useVansQuery();
  const settlementsQuery = useSubmittedSettlementsQuery();
  const settlements = settlementsQuery.data ?? [];
  const vansWithCash = vansQuery.data?.filter((van) => van.unsettledAmounts.cash > 0);

  const header = (
    <StackHeader title={t('vans.title')}>
      {vansWithCash && (
        <HeadlineAmount
          label={t('settlement.unsettledCash')}
          amount={sumBy(vansWithCash, (van) => van.unsettledAmounts.cash)}
          caption={t('vans.cashHolders', createCountOptions(vansWithCash.length))}
        />
      )}
      <SegmentedControl<Section>
        isOnHeader
        options={[
          { value: 'vans', label: t('vans.all') },
          {
            value: 'settlements',
            label: joinDetails(
              t('vans.toApprove'),
              settlements.length > 0 && formatReviewCount(settlements.length),
            ),
          },
        ]}
        value={section}
        onChange={setSection}
      />
    </StackHeader>
  );

  return (
    <ListScreen header={header}>
      {section === 'vans' ? (
        <VanList query={vansQuery} submittedSettlements={settlements} />
      ) : (
        <SubmittedSettlementList query={settlementsQuery} />
      )}
    </ListScreen>
  );
}
