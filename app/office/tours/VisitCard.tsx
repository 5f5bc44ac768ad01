import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOutcomeText, VisitIcon } from '@/components/tours/VisitIcon';
import { Badge, Card, RowContent, Text } from '@/components/ui';
import type { Invoice, Payment, Visit } from '@/domain/types';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { InvoiceLink, PaymentLink } from './VisitRecordLinks';

interface VisitCardProps {
  visit: Visit;
  invoices: Invoice[];
  payments: Payment[];
}

/** A stop's outcome, with the records that were made there. */
export function VisitCard({ visit, invoices, payments }: VisitCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.outcome}>
        <RowContent
          leading={<VisitIcon visit={visit} />}
          title={visit.customerName}
          subtitle={getOutcomeText(visit)}
          trailing={
            visit.skipReason && (
              <Badge tone="warning" label={t(`skipReasons.${visit.skipReason}`)} />
            )
          }
        />
        {visit.skipNote ? <Text color="textMuted">{visit.skipNote}</Text> : null}
      </View>
      {sortBy(invoices, ['issuedAt']).map((invoice) => (
        <InvoiceLink key={invoice.id} invoice={invoice} />
      ))}
      {sortBy(payments, ['at']).map((payment) => (
        <PaymentLink key={payment.id} payment={payment} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  outcome: { paddingVertical: spacing.md, gap: spacing.sm },
});
