import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card, Icon, IconCircle, RowContent, Touchable } from '@/components/ui';
import { hasCoordinates } from '@/domain/routes/distance';
import type { Customer } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { t } from '@/lib/i18n';
import { spacing, TOUCH_SIZE } from '@/theme';

interface RouteStopRowProps {
  customerId: string;
  order: number;
  onPress(): void;
}

export function RouteStopRow({ customerId, order, onPress }: RouteStopRowProps): ReactElement {
  const customer = useReplica((replica) => replica.customers.get(customerId));
  const name = customer?.name ?? t('routes.stops.deletedName');
  const warning = getStopWarning(customer);
  const detail = warning ?? customer?.address;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('routes.stops.label', { order, name, detail })}
        onPress={onPress}
        style={styles.content}
      >
        <RowContent
          leading={<IconCircle text={String(order)} />}
          title={name}
          subtitle={detail}
          subtitleColor={warning ? 'warning' : 'textMuted'}
        />
      </Touchable>
      <Sortable.Handle>
        <View testID={`drag-handle-${order}`} style={styles.handle}>
          <Icon name="menu" />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

function getStopWarning(customer: Customer | undefined): string | null {
  if (!customer) return t('routes.stops.deleted');
  if (customer.archived) return t('routes.stops.archived');
  return hasCoordinates(customer) ? null : t('routes.stops.noCoordinates');
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  content: { flex: 1, paddingVertical: spacing.md, paddingStart: spacing.lg },
  handle: {
    width: TOUCH_SIZE + spacing.xs,
    height: TOUCH_SIZE + spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
