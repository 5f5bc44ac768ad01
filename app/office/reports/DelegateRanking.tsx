import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle, ListRow, SectionHeader } from '@/components/ui';
import type { RankedDelegate } from '@/domain/api/reports';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatInvoiceCount } from '@/lib/reportText';
import { spacing } from '@/theme';

interface DelegateRankingProps {
  delegates: RankedDelegate[];
  onSelect(delegateId: string): void;
}

export function DelegateRanking({
  delegates,
  onSelect,
}: DelegateRankingProps): ReactElement | null {
  if (delegates.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeader title={t('reports.ranking')} />
      {delegates.map(({ id, name, totals }, index) => (
        <ListRow
          key={id}
          leading={
            <IconCircle text={String(index + 1)} tone={totals.sales > 0 ? 'accent' : 'textMuted'} />
          }
          title={name}
          subtitle={formatInvoiceCount(totals.invoiceCount)}
          value={formatAmount(totals.sales)}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
