import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvoiceRow, PaymentRow } from '@/components/records/RecordRows';
import { Card, SectionHeader, Text } from '@/components/ui';
import { useProjection } from '@/hooks/delegateRecords';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

const MAX_RECORD_COUNT = 20;

export function RecentActivity({ customerId }: { customerId: string }): ReactElement {
  const navigation = useNavigation();
  const { invoices, payments } = useProjection((projection) => projection);
  const customerRecords = [...payments.values(), ...invoices.values()].filter(
    (record) => record.customerId === customerId,
  );
  const records = orderBy(
    customerRecords,
    [(record) => ('issuedAt' in record ? record.issuedAt : record.at)],
    ['desc'],
  );

  return (
    <View style={styles.list}>
      <SectionHeader title={t('visit.recentActivity')} />
      {records
        .slice(0, MAX_RECORD_COUNT)
        .map((record) =>
          'issuedAt' in record ? (
            <InvoiceRow
              key={record.id}
              invoice={record}
              onPress={() => navigation.navigate('Invoice', { invoiceId: record.id })}
            />
          ) : (
            <PaymentRow
              key={record.id}
              payment={record}
              onPress={() => navigation.navigate('Receipt', { paymentId: record.id })}
            />
          ),
        )}
      {records.length === 0 && (
        <Card>
          <Text color="textMuted" isCentered>
            {t('visit.noActivity')}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
