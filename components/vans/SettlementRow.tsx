import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconCircle, RowContent, type BadgeProps } from '@/components/ui';
import { calculateMoneyDifferences, listStockDifferences } from '@/domain/settlements';
import type { Settlement } from '@/domain/types';
import { createCountOptions } from '@/lib/countOptions';
import { formatAmount, formatDateTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatAmountChange } from '@/lib/vanText';
import { MONEY_COUNTS } from '@/services/printing/settlementDocument';
import { spacing } from '@/theme';

import { getDifferenceTone } from './Differences';
import { SyncBadge } from '../records/SyncBadge';

export const SETTLEMENT_APPEARANCES = {
  submitted: { icon: 'clipboard', tone: 'accent' },
  approved: { icon: 'check', tone: 'success' },
} as const;

interface SettlementRowProps {
  settlement: Settlement;
  /** Leads the row, in a list that mixes delegates. */
  delegateName?: string;
  onPress(): void;
}

export function SettlementRow({
  settlement,
  delegateName,
  onPress,
}: SettlementRowProps): ReactElement {
  const { status, syncState } = settlement;
  const time = formatDateTime(settlement.submittedAt);
  return (
    <Card onPress={onPress}>
      <RowContent
        leading={<IconCircle {...SETTLEMENT_APPEARANCES[status]} />}
        title={delegateName ?? time}
        subtitle={delegateName ? time : settlement.number}
        value={formatAmount(settlement.countedCash + settlement.countedCheques)}
      />
      <View style={styles.badges}>
        {syncState === 'synced' ? (
          <Badge
            tone={SETTLEMENT_APPEARANCES[status].tone}
            label={t(`settlement.statuses.${status}`)}
          />
        ) : (
          <SyncBadge syncState={syncState} />
        )}
        {listDifferenceBadges(settlement).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </Card>
  );
}

function listDifferenceBadges(settlement: Settlement): BadgeProps[] {
  const differences = calculateMoneyDifferences(settlement);
  const badges = MONEY_COUNTS.filter(({ method }) => differences[method] !== 0).map(
    ({ method }) => ({
      tone: getDifferenceTone(differences[method]),
      label: `${t(`settlement.methods.${method}`)} ${formatAmountChange(differences[method])}`,
    }),
  );
  const stockDifferenceCount = listStockDifferences(settlement).length;
  if (stockDifferenceCount > 0) {
    const label = t('settlement.stockDifferenceCount', createCountOptions(stockDifferenceCount));
    badges.push({ tone: 'danger', label });
  }
  return badges.length > 0 ? badges : [{ tone: 'textMuted', label: t('settlement.noDifferences') }];
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
