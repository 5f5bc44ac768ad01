import type { ReactElement } from 'react';

import { Badge, FigureRow, IconCircle, ListRow, Notice } from '@/components/ui';
import { calculateMoneyDifferences } from '@/domain/settlements';
import type { Settlement } from '@/domain/types';
import { useCompany } from '@/hooks/services';
import { createCountOptions } from '@/lib/countOptions';
import { formatAmount, formatDateTime, isolateDirection, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { createSettlementDocument, MONEY_COUNTS } from '@/services/printing/settlementDocument';

import { GoodsCountCard } from './GoodsCountCard';
import { MoneyCountCard } from './MoneyCountCard';
import { SETTLEMENT_APPEARANCES } from './SettlementRow';
import { DocumentActions } from '../records/DocumentActions';
import { DocumentSummary } from '../records/DocumentSummary';
import { SyncBadge } from '../records/SyncBadge';

interface SettlementDetailsProps {
  settlement: Settlement;
  delegateName: string;
}

/** The body of a settlement's screen, for every role. */
export function SettlementDetails({
  settlement,
  delegateName,
}: SettlementDetailsProps): ReactElement {
  const { status, resolution, note, stockCounts, expectedAmounts } = settlement;
  const document = createSettlementDocument(settlement, useCompany(), delegateName);
  const appearance = SETTLEMENT_APPEARANCES[status];
  const differences = calculateMoneyDifferences(settlement);
  const hasCheques = expectedAmounts.cheque !== 0 || settlement.countedCheques !== 0;
  const moneyCounts = MONEY_COUNTS.filter(({ method }) => method === 'cash' || hasCheques);

  return (
    <>
      <DocumentSummary {...appearance} amount={settlement.countedCash + settlement.countedCheques}>
        <Badge
          tone="textMuted"
          label={t('settlement.handedIn', { time: formatDateTime(settlement.submittedAt) })}
        />
        <Badge tone={appearance.tone} label={t(`settlement.statuses.${status}`)} />
        {settlement.syncState !== 'synced' && <SyncBadge syncState={settlement.syncState} />}
      </DocumentSummary>
      {resolution && (
        <Notice
          tone="success"
          title={t('settlement.approvedBy', { name: isolateDirection(resolution.userName) })}
          message={joinDetails(formatDateTime(resolution.at), resolution.note)}
        />
      )}
      <DocumentActions document={document} />
      {note !== null && (
        <Notice
          tone="info"
          icon="message-square"
          title={t('settlement.delegateNote', { name: isolateDirection(delegateName) })}
          message={note}
        />
      )}
      {moneyCounts.map(({ method, fieldName }) => (
        <MoneyCountCard
          key={method}
          method={method}
          expectedMoney={settlement}
          difference={differences[method]}
        >
          <FigureRow
            label={t(`settlement.counted.${method}`)}
            value={formatAmount(settlement[fieldName])}
          />
        </MoneyCountCard>
      ))}
      {expectedAmounts.transfer !== 0 && (
        <ListRow
          leading={<IconCircle icon="repeat" />}
          title={t('settlement.methods.transfer')}
          subtitle={t('settlement.transfersHint')}
          value={formatAmount(expectedAmounts.transfer)}
        />
      )}
      {stockCounts.length > 0 && (
        <GoodsCountCard
          counts={stockCounts}
          subtitle={t('goodsCount.counted', createCountOptions(stockCounts.length))}
        />
      )}
    </>
  );
}
