import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, shadows, spacing, TOUCH_SIZE, useColors } from '@/theme';

import type { SingleChoiceProps } from './ChoiceCard';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** Shown after the label; `chevron-down` marks a chip that opens a picker. */
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'textMuted';
  return (
    <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.touchTarget}>
      <View
        style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} color={contentColor} size={14} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a padded screen. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** A chip bar in which one chip is selected. `leading` holds chips outside that choice. */
export function ChoiceChips<Value extends string>({
  options,
  value,
  onChange,
  leading,
}: SingleChoiceProps<Value> & { leading?: ReactNode }): ReactElement {
  return (
    <ChipBar>
      {leading}
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  barContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  touchTarget: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    boxShadow: shadows.card,
  },
  label: { maxWidth: 220 },
});
