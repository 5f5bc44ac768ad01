import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle, ListRow } from '@/components/ui';
import type { ReportScope } from '@/domain/api/reports';
import type { MinorUnits, SummaryTotals } from '@/domain/types';
import { createCountOptions } from '@/lib/countOptions';
import { formatAmount, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatInvoiceCount } from '@/lib/reportText';
import { spacing } from '@/theme';

import { RECORD_APPEARANCES, type RecordKind } from './recordKinds';

/** The rows that open the records behind the figures. */
export function RecordLinks({
  scope,
  totals,
}: {
  scope: ReportScope;
  totals: SummaryTotals;
}): ReactElement {
  const navigation = useNavigation();
  const links: { kind: RecordKind; description: string; amount: MinorUnits }[] = [
    {
      kind: 'invoices',
      description: formatInvoiceCount(totals.invoiceCount),
      amount: totals.sales,
    },
    {
      kind: 'creditNotes',
      description: t('reports.creditNoteCount', createCountOptions(totals.creditNoteCount)),
      amount: totals.returns,
    },
    { kind: 'payments', description: t('reports.figures.collected'), amount: totals.collected },
    {
      kind: 'voidedInvoices',
      description: formatInvoiceCount(totals.voidCount),
      amount: totals.voidTotal,
    },
  ];
  return (
    <View style={styles.list}>
      {links.map(({ kind, description, amount }) => (
        <ListRow
          key={kind}
          leading={<IconCircle {...RECORD_APPEARANCES[kind]} />}
          title={t(`reports.records.titles.${kind}`)}
          subtitle={joinDetails(description, formatAmount(amount))}
          onPress={() => navigation.navigate('ReportRecords', { kind, scope })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
