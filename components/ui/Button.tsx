import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import {
  getTint,
  MAX_FONT_SCALE,
  radius,
  spacing,
  TOUCH_SIZE,
  typography,
  useColors,
  type ColorName,
  type Tone,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: 'filled' | 'tinted' | 'text';
  /** The colour of a `tinted` or `text` button. */
  tone?: Tone;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'accent',
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const colors = useColors();
  // On iOS, Paper paints `buttonColor` on two layers, which would double a translucent tint.
  const hasTint = variant === 'tinted' && !isDisabled;
  return (
    <PaperButton
      mode={variant === 'text' ? 'text' : 'contained'}
      compact
      icon={icon}
      buttonColor={variant === 'filled' ? colors.primary : colors.transparent}
      textColor={variant === 'filled' ? colors.onPrimary : colors[tone]}
      disabled={isDisabled}
      loading={isLoading}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      accessibilityLabel={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.button}
      contentStyle={[
        styles.content,
        variant !== 'text' && styles.paddedContent,
        hasTint && { backgroundColor: getTint(colors[tone]) },
      ]}
      labelStyle={[styles.label, variant === 'text' ? typography.label : typography.rowTitle]}
    >
      {label}
    </PaperButton>
  );
}

/** Lays buttons side by side, and stacks them when their labels would not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  backgroundColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  backgroundColor = 'transparent',
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.iconButton, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  content: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, borderRadius: radius.card },
  paddedContent: { minHeight: 52, paddingHorizontal: spacing.xs },
  label: { letterSpacing: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowItem: { flexGrow: 1, minWidth: '45%' },
  iconButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
