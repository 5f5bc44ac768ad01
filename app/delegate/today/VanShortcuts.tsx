import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, type Figure } from '@/components/ui';
import { useProjection } from '@/hooks/delegateRecords';
import { useOwnVanStock } from '@/hooks/vanStock';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatProductCount } from '@/lib/vanText';
import { spacing } from '@/theme';

export function VanShortcuts(): ReactElement {
  const navigation = useNavigation();
  const unsettledCash = useProjection(({ van }) => van.unsettledAmounts.cash);
  const stock = useOwnVanStock();
  return (
    <View style={styles.row}>
      <Shortcut
        label={t('settlement.unsettledCash')}
        value={formatAmount(unsettledCash)}
        onPress={() => navigation.navigate('Settlements')}
      />
      {stock && (
        <Shortcut
          label={t('vanStock.title')}
          value={formatProductCount(Object.keys(stock).length)}
          onPress={() => navigation.navigate('VanStock')}
        />
      )}
    </View>
  );
}

function Shortcut({ label, value, onPress }: Figure & { onPress(): void }): ReactElement {
  return (
    <Card onPress={onPress} style={styles.shortcut}>
      <View>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="rowTitle">{value}</Text>
      </View>
      <Icon name="chevron-right" color="accent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.sm,
  },
});
