import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, shadows, spacing } from '@/theme';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

const BUTTON_SIZE = 56;
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.lg;

export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: useBottomInset() + spacing.sm }]}
    >
      <Gradient style={styles.gradient}>
        <Icon name="plus" color="onPrimary" size={26} />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
  gradient: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
