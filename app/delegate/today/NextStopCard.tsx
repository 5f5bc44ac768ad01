import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDirectionsUrl, openExternalUrl } from '@/components/customers/externalLinks';
import { Button, ButtonRow, Card, Text } from '@/components/ui';
import type { Visit } from '@/domain/types';
import { useProjectedBalance } from '@/hooks/delegateRecords';
import { useReplica } from '@/hooks/replica';
import { formatAmount, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { radius, spacing, useColors } from '@/theme';

export function NextStopCard({ visit, onOpen }: { visit: Visit; onOpen(): void }): ReactElement {
  const colors = useColors();
  const customer = useReplica((replica) => replica.customers.get(visit.customerId));
  const balance = useProjectedBalance(customer);
  const directionsUrl = customer && getDirectionsUrl(customer);
  const details = joinDetails(
    customer?.address,
    balance > 0 && t('today.owes', { amount: formatAmount(balance) }),
  );

  return (
    <Card style={[styles.card, { borderColor: colors.accent }]}>
      <View style={styles.row}>
        <View style={[styles.order, { backgroundColor: colors.primary }]}>
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {visit.order}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="badge" color="accent">
            {t('today.nextStop')}
          </Text>
          <Text variant="screenTitle" numberOfLines={3}>
            {customer?.name ?? visit.customerName}
          </Text>
          {details ? (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          ) : null}
        </View>
      </View>
      <ButtonRow>
        {directionsUrl ? (
          <Button
            variant="tinted"
            icon="navigation"
            label={t('customer.directions')}
            onPress={() => openExternalUrl(directionsUrl)}
          />
        ) : null}
        <Button icon="arrow-right" label={t('today.openVisit')} onPress={onOpen} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, padding: spacing.lg - 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  order: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
