import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { RowContent } from './ListRow';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceCardProps extends Omit<Option, 'value'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceCard({
  role = 'radio',
  label,
  description,
  icon,
  isSelected,
  onPress,
}: ChoiceCardProps): ReactElement {
  const colors = useColors();
  const iconColor = isSelected ? 'accent' : 'textMuted';
  const shape = role === 'radio' ? 'circle' : 'square';
  const selectedStyle = { borderColor: colors.accent, backgroundColor: getTint(colors.accent) };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected ? selectedStyle : { borderColor: colors.divider }]}
    >
      <RowContent
        leading={icon && <Icon name={icon} color={iconColor} />}
        title={label}
        subtitle={description}
        trailing={<Icon name={isSelected ? `check-${shape}` : shape} color={iconColor} />}
      />
    </Touchable>
  );
}

export interface SingleChoiceProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function RadioCards<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <ChoiceCard
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: {
    minHeight: 52,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
