import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import {
  Icon,
  OptionSheet,
  RadioCards,
  RowContent,
  SegmentedControl,
  Text,
  Touchable,
  useContainerColor,
  type Option,
} from '@/components/ui';
import { radius, spacing, typography, useColors } from '@/theme';

import { FieldMessage } from './FieldMessage';
import type { DependencyProps, FieldProps } from './TextField';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  hint?: string;
}

export function RadioField<Values extends FieldValues>({
  control,
  name,
  options,
  hint,
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <RadioCards options={options} value={field.value} onChange={field.onChange} />
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  options,
  hint,
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}

interface SelectFieldProps<Values extends FieldValues> extends ChoiceFieldProps<Values> {
  label: string;
  /** Shown in the sheet when there are no options. */
  placeholder?: ReactElement;
}

/** Looks like a text field, and opens a sheet of options. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  hint,
  placeholder,
}: SelectFieldProps<Values>): ReactElement {
  const colors = useColors();
  const backgroundColor = useContainerColor();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === field.value)?.label;
  const outlineColor = fieldState.invalid ? 'danger' : 'textMuted';

  return (
    <View>
      <Touchable
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        onPress={() => setIsOpen(true)}
        style={[styles.outline, styles.select, { borderColor: colors[outlineColor] }]}
      >
        {selectedLabel ? (
          <Text
            variant="badge"
            color={outlineColor}
            style={[styles.floatingLabel, { backgroundColor }]}
          >
            {label}
          </Text>
        ) : null}
        <Text
          variant="rowTitle"
          color={selectedLabel ? 'text' : outlineColor}
          style={styles.selectedText}
        >
          {selectedLabel ?? label}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <FieldMessage error={fieldState.error} hint={hint} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
          placeholder={placeholder}
        />
      )}
    </View>
  );
}

interface SwitchFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, DependencyProps<Values> {
  label: string;
  hint?: string;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  dependentNames,
  label,
  hint,
}: SwitchFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  const isOn = Boolean(field.value);
  const indicator = (
    <View aria-hidden style={styles.switchIndicator}>
      <Switch value={isOn} />
    </View>
  );
  return (
    <View>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        onPress={() => field.onChange(!isOn)}
        style={[styles.outline, { borderColor: useColors().divider }]}
      >
        <RowContent title={label} subtitle={hint} trailing={indicator} />
      </Touchable>
      <FieldMessage error={fieldState.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    minHeight: 56,
    marginTop: 6,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  select: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  floatingLabel: {
    position: 'absolute',
    top: -9,
    start: spacing.sm,
    paddingHorizontal: 6,
    fontWeight: typography.body.fontWeight,
  },
  selectedText: { flex: 1, fontWeight: typography.body.fontWeight },
  switchIndicator: { pointerEvents: 'none' },
});
