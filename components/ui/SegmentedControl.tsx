import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, TOUCH_SIZE, useColors } from '@/theme';

import type { SingleChoiceProps } from './ChoiceCard';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_PALETTE = {
  track: 'surfaceVariant',
  thumb: 'primary',
  text: 'textMuted',
  selectedText: 'onPrimary',
} as const;
const HEADER_PALETTE = {
  track: 'primaryOverlay',
  thumb: 'onPrimary',
  text: 'onPrimary',
  selectedText: 'primary',
} as const;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isOnHeader,
}: SingleChoiceProps<Value> & { isOnHeader?: boolean }): ReactElement {
  const colors = useColors();
  const palette = isOnHeader ? HEADER_PALETTE : CONTENT_PALETTE;
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors[palette.track] }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                { backgroundColor: colors[isSelected ? palette.thumb : 'transparent'] },
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? palette.selectedText : palette.text}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card },
  segment: { flex: 1, minHeight: TOUCH_SIZE, padding: spacing.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.card - spacing.xs },
});
