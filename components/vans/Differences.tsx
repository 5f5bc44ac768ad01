import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, FigureRow } from '@/components/ui';
import { calculateMoneyDifferences, listStockDifferences } from '@/domain/settlements';
import type { MinorUnits, SettlementContent } from '@/domain/types';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatAmountChange } from '@/lib/vanText';
import type { CountedMethod } from '@/services/printing/settlementDocument';
import { spacing, type Tone } from '@/theme';

const RESULT_APPEARANCES = {
  matches: { tone: 'success', icon: 'check' },
  short: { tone: 'danger', icon: 'arrow-down' },
  over: { tone: 'warning', icon: 'arrow-up' },
} as const;

export type SettlementCount = Omit<SettlementContent, 'id' | 'number' | 'countedAt'>;

export function getDifferenceTone(difference: number): Tone {
  return RESULT_APPEARANCES[getCountResult(difference)].tone;
}

export function DifferenceBadge({ difference }: { difference: number }): ReactElement {
  const result = getCountResult(difference);
  return <Badge {...RESULT_APPEARANCES[result]} label={t(`settlement.results.${result}`)} />;
}

export function MoneyDifferenceRow({
  method,
  difference,
}: {
  method: CountedMethod;
  difference: MinorUnits;
}): ReactElement {
  return (
    <FigureRow
      label={t(`settlement.difference.${method}`)}
      value={formatAmountChange(difference)}
      color={getDifferenceTone(difference)}
    />
  );
}

/** Every difference of a count, for the confirmation of a submission or an approval. */
export function DifferenceSummary({ count }: { count: SettlementCount }): ReactElement {
  const differences = calculateMoneyDifferences(count);
  const stockDifferenceCount = listStockDifferences(count).length;
  return (
    <View style={styles.summary}>
      <MoneyDifferenceRow method="cash" difference={differences.cash} />
      <MoneyDifferenceRow method="cheque" difference={differences.cheque} />
      {count.stockCounts.length > 0 && (
        <StockDifferenceRow differenceCount={stockDifferenceCount} />
      )}
    </View>
  );
}

export function StockDifferenceRow({ differenceCount }: { differenceCount: number }): ReactElement {
  return (
    <FigureRow
      label={t('goodsCount.differences')}
      value={formatNumber(differenceCount)}
      color={differenceCount > 0 ? 'danger' : 'success'}
    />
  );
}

function getCountResult(difference: number): keyof typeof RESULT_APPEARANCES {
  if (difference === 0) return 'matches';
  return difference < 0 ? 'short' : 'over';
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
