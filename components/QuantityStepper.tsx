import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Touchable } from '@/components/ui';
import { LIMITS } from '@/domain/limits';
import { addQuantities } from '@/domain/money';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { radius, spacing, TOUCH_SIZE, useColors } from '@/theme';

interface QuantityStepperProps {
  /** The product's name, for the accessibility labels. */
  name: string;
  qty: number;
  maxQty?: number;
  onChange(qty: number): void;
  /** Called when the number is tapped, to type it instead. */
  onEdit(): void;
}

export function QuantityStepper({
  name,
  qty,
  maxQty = LIMITS.quantity,
  onChange,
  onEdit,
}: QuantityStepperProps): ReactElement {
  const quantity = formatNumber(qty);
  return (
    <View style={[styles.stepper, { backgroundColor: useColors().surfaceVariant }]}>
      {qty > 0 && (
        <>
          <IconButton
            icon="minus"
            label={t('editor.subtract', { name })}
            onPress={() => onChange(Math.max(0, addQuantities(qty, -1)))}
          />
          <Touchable
            aria-label={t('editor.editQuantity', { name, quantity })}
            onPress={() => onEdit()}
            style={styles.quantity}
          >
            <Text variant="rowTitle" isCentered>
              {quantity}
            </Text>
          </Touchable>
        </>
      )}
      <IconButton
        icon="plus"
        label={t('editor.add', { name })}
        color={qty > 0 ? 'onPrimary' : 'accent'}
        backgroundColor={qty > 0 ? 'primary' : 'transparent'}
        isDisabled={qty >= maxQty}
        onPress={() => onChange(Math.min(maxQty, addQuantities(qty, 1)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radius.round },
  quantity: {
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    marginStart: -spacing.sm,
    paddingEnd: spacing.sm,
  },
});
