import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORD_ICONS } from '@/components/records/recordAppearances';
import { Card, IconCircle, Text } from '@/components/ui';
import type { StatementEntry, StatementEntryKind } from '@/domain/api/statements';
import type { RecordCollection } from '@/domain/customerHistory';
import { useReplica } from '@/hooks/replica';
import { useUser } from '@/hooks/services';
import { formatAmount, formatDate } from '@/lib/format';
import { t } from '@/lib/i18n';
import { getEntryTitle, listEntryDetails } from '@/lib/statementText';
import { spacing } from '@/theme';

import { useOpenRecord } from '../records/useOpenRecord';

/** An opening balance has no screen. */
const ENTRY_COLLECTIONS: Record<StatementEntryKind, RecordCollection | null> = {
  openingBalance: null,
  invoice: 'invoices',
  void: 'invoices',
  payment: 'payments',
  reversal: 'payments',
  creditNote: 'creditNotes',
};

export function StatementEntryRow({ entry }: { entry: StatementEntry }): ReactElement {
  const { kind, documentId, amount } = entry;
  const details = listEntryDetails(entry).join('\n');
  const openRecord = useOpenRecord();
  const collection = ENTRY_COLLECTIONS[kind];
  const isOnDevice = useReplica(
    (replica) => collection !== null && replica[collection].has(documentId),
  );
  // A delegate's statement also lists other delegates' records, which they cannot read.
  const canOpen = useUser().role !== 'delegate' || isOnDevice;

  return (
    <Card
      onPress={collection && canOpen ? () => openRecord(collection, documentId) : undefined}
      style={styles.card}
    >
      <IconCircle {...RECORD_ICONS[kind]} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="rowTitle" style={styles.label}>
            {getEntryTitle(entry)}
          </Text>
          <Text variant="rowTitle" color={amount < 0 ? 'success' : 'text'} style={styles.value}>
            {formatAmount(amount)}
          </Text>
        </View>
        {details !== '' && (
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        )}
        <View style={styles.line}>
          <Text variant="caption" color="textMuted">
            {formatDate(entry.businessDate)}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.value}>
            {t('statement.runningBalance', { amount: formatAmount(entry.balance) })}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexShrink: 1 },
  value: { marginStart: 'auto' },
});
