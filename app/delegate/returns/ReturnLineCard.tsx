import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { QuantityStepper } from '@/components/QuantityStepper';
import { Card, Icon, IconCircle, RowContent, Text, Touchable } from '@/components/ui';
import { getMaxReturnQty, type LineReturn, type ReturnableLine } from '@/domain/returnSelection';
import { RETURN_CONDITIONS } from '@/domain/types';
import { formatAmount, formatNumber, isolateDirection, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { spacing, TOUCH_SIZE } from '@/theme';

const CONDITION_APPEARANCES = {
  sellable: { icon: 'package', tone: 'success' },
  damaged: { icon: 'alert-triangle', tone: 'warning' },
} as const;

export interface ReturnLineProps {
  line: ReturnableLine;
  lineReturn: LineReturn;
  onChange(lineReturn: LineReturn): void;
}

/** Returns, for example, `4 carton sold at 25.00 · 3 left`. */
export function describeLine({ qty, unit, unitPrice, returnableQty }: ReturnableLine): string {
  return joinDetails(
    t('returns.sold', {
      quantity: formatNumber(qty),
      unit: isolateDirection(unit),
      price: formatAmount(unitPrice),
    }),
    returnableQty < qty && t('returns.returnable', { quantity: formatNumber(returnableQty) }),
  );
}

export function ReturnLineCard({
  line,
  lineReturn,
  onChange,
  onEdit,
}: ReturnLineProps & { onEdit(): void }): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onEdit()} style={styles.product}>
        <RowContent
          title={line.productName}
          subtitle={describeLine(line)}
          trailing={<Icon name="edit-2" size={16} />}
        />
      </Touchable>
      <Divider />
      {RETURN_CONDITIONS.map((condition) => (
        <View key={condition} style={styles.condition}>
          <IconCircle {...CONDITION_APPEARANCES[condition]} size={32} />
          <Text style={styles.conditionName}>{t(`returns.conditions.${condition}`)}</Text>
          <QuantityStepper
            name={t(`returns.stepperNames.${condition}`, { name: line.productName })}
            qty={lineReturn[condition]}
            maxQty={getMaxReturnQty(line.returnableQty, lineReturn, condition)}
            onChange={(qty) => onChange({ ...lineReturn, [condition]: qty })}
            onEdit={onEdit}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, paddingEnd: spacing.md },
  product: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingEnd: spacing.lg },
  // A stepper with a long quantity moves below its label.
  condition: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  conditionName: { flexGrow: 1 },
});
