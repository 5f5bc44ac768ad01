import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text, Touchable } from '@/components/ui';
import { spacing, TOUCH_SIZE } from '@/theme';

import { QuantityStepper } from './QuantityStepper';

interface ProductQuantityCardProps {
  name: string;
  qty: number;
  onChange(qty: number): void;
  /** Called when the name or the number is tapped, to type the quantity. */
  onEdit(): void;
  /** Captions below the name. */
  children: ReactNode;
}

export function ProductQuantityCard({
  children,
  ...props
}: ProductQuantityCardProps): ReactElement {
  return (
    <Card style={styles.row}>
      <Touchable onPress={() => props.onEdit()} style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {props.name}
        </Text>
        {children}
      </Touchable>
      <QuantityStepper {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10, paddingEnd: spacing.md },
  texts: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
