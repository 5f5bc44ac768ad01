import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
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
  trailing?: ReactNode;
  backgroundColor?: ColorName;
}

export function SearchField({
  placeholder,
  onSearch,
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

  return (
    <View style={[styles.field, { backgroundColor: colors[backgroundColor] }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={changeText}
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
