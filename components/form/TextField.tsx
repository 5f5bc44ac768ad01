import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { t } from '@/lib/i18n';
import { MAX_FONT_SCALE, radius, TOUCH_SIZE, useColors } from '@/theme';

import { FieldMessage } from './FieldMessage';
import { useContainerColor } from '../ui/Overlay';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export interface DependencyProps<Values extends FieldValues> {
  /** The other fields that are validated again when this one changes. */
  dependentNames?: FieldPath<Values>[];
}

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'label' | 'theme'> & {
    label: string;
    hint?: string;
    /** A unit or a currency after the value. */
    suffix?: string;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  suffix,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const backgroundColor = useContainerColor();
  return (
    <View>
      <TextInput
        ref={ref}
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        right={suffix ? <TextInput.Affix text={suffix} /> : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        outlineStyle={styles.outline}
        style={{ backgroundColor }}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error} hint={hint} />
    </View>
  );
}

/** For an amount, a quantity or a percentage. The schema parses the text. */
export function DecimalField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function SignedDecimalField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  // The decimal and numeric keypads of iOS have no minus key.
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return <TextField keyboardType={keyboardType} autoCorrect={false} {...props} />;
}

export function EmailField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const toggleButton = (
    <TextInput.Icon
      icon={isVisible ? 'eye-off' : 'eye'}
      size={20}
      color={useColors().textMuted}
      accessibilityLabel={t(isVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
      forceTextInputFocus={false}
      style={styles.toggleButton}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      right={toggleButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.card },
  toggleButton: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.round },
});
