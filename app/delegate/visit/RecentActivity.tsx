import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryRow } from '@/app/common/records/HistoryRow';
import { EmptyCard, SectionHeader } from '@/components/ui';
import { sortHistory } from '@/domain/customerHistory';
import { useProjection } from '@/hooks/delegateRecords';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

const MAX_RECORD_COUNT = 20;

export function RecentActivity({ customerId }: { customerId: string }): ReactElement {
  const navigation = useNavigation();
  const { invoices, payments, creditNotes } = useProjection((projection) => projection);
  const records = sortHistory(
    [...creditNotes.values(), ...payments.values(), ...invoices.values()].filter(
      (record) => record.customerId === customerId,
    ),
  );
  const statementAction = {
    label: t('statement.title'),
    onPress: () => navigation.navigate('Statement', { customerId }),
  };

  return (
    <View style={styles.list}>
      <SectionHeader title={t('visit.recentActivity')} action={statementAction} />
      {records.slice(0, MAX_RECORD_COUNT).map((record) => (
        <HistoryRow key={record.id} record={record} />
      ))}
      {records.length === 0 && <EmptyCard message={t('visit.noActivity')} />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
