import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { sortHistory } from '@/domain/customerHistory';
import type { CreditNote } from '@/domain/types';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { HistoryRow } from './HistoryRow';

export function InvoiceCreditNotes({
  creditNotes,
}: {
  creditNotes: CreditNote[];
}): ReactElement | null {
  if (creditNotes.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeader title={t('creditNote.listTitle')} />
      {sortHistory(creditNotes).map((creditNote) => (
        <HistoryRow key={creditNote.id} record={creditNote} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
