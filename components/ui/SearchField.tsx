import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { t } from '@/lib/i18n';
import {
  MAX_FONT_SCALE,
  radius,
  shadows,
  spacing,
  TOUCH_SIZE,
  typography,
  useColors,
  type ColorName,
} from '@/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';

const DEBOUNCE_MS = 80;

interface SearchFieldProps {
  placeholder: string;
  /** Debounced, so that typing never waits for a list to render. */
  onSearch(query: string): void;
  /**
   * Receives the text on Enter, which a keyboard-wedge scanner sends after each code. Returning
   * true consumes the text: the field clears and keeps its focus for the next code.
   */
  onSubmit?(text: string): boolean;
  trailing?: ReactNode;
  backgroundColor?: ColorName;
}

export function SearchField({
  placeholder,
  onSearch,
  onSubmit,
  trailing,
  backgroundColor = 'surface',
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const [text, setText] = useState('');
  const notifySearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(newText: string): void {
    setText(newText);
    notifySearch(newText);
  }

  function submitText(submittedText: string): void {
    // A scanner that ends a code with CR LF submits a second time, with no text.
    if (onSubmit && submittedText === '') return;
    if (onSubmit?.(submittedText)) changeText('');
    else Keyboard.dismiss();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={changeText}
        // The event has the whole code even when a scanner types faster than `text` renders.
        onSubmitEditing={(event) => submitText(event.nativeEvent.text.trim())}
        // The equivalent of submitBehavior="submit" that react-native-web also implements.
        blurOnSubmit={false}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="x"
          label={t('common.clearSearch')}
          color="textMuted"
          onPress={() => changeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    paddingStart: spacing.lg,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    fontSize: typography.rowTitle.fontSize,
  },
});
