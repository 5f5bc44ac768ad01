import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, spacing, typography, useColors, type ColorName } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';

/** The average width of a bold digit or separator, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
const MIN_FIGURE_FONT_SIZE = 14;
const CURRENCY_LABEL_WIDTH = 64;

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label and its value on one line. A value that does not fit moves below the label. */
export function FigureRow({
  label,
  value,
  color,
  isEmphasized,
}: Figure & { isEmphasized?: boolean }): ReactElement {
  const variant = isEmphasized ? 'screenTitle' : 'body';
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant={variant} color={isEmphasized ? 'text' : 'textMuted'} style={styles.rowLabel}>
        {label}
      </Text>
      <Text variant={variant} color={color} style={styles.rowValue}>
        {value}
      </Text>
    </View>
  );
}

/** Figures in columns. Values too long for their column are shown as rows instead. */
export function FigureStrip({ figures }: { figures: Figure[] }): ReactElement {
  const colors = useColors();
  const columnWidth = (useWindowDimensions().width - 2 * spacing.lg) / figures.length - spacing.md;
  const characterCount = Math.max(...figures.map(({ value }) => value.length));
  const fontSize = useFittedFontSize(characterCount, columnWidth, typography.screenTitle.fontSize);

  if (fontSize < MIN_FIGURE_FONT_SIZE) {
    return (
      <Card>
        {figures.map((figure) => (
          <FigureRow key={figure.label} {...figure} />
        ))}
      </Card>
    );
  }
  return (
    <Card style={styles.strip}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.column, index > 0 && { borderStartWidth: 1, borderColor: colors.divider }]}
        >
          <Text variant="screenTitle" color={color} isCentered style={{ fontSize }}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The main amount of a screen, sized to fit on one line. */
export function LargeAmount({
  value,
  currency,
  color,
}: {
  value: string;
  currency: string;
  color?: ColorName;
}): ReactElement {
  const availableWidth = useWindowDimensions().width - 2 * spacing.lg - CURRENCY_LABEL_WIDTH;
  const fontSize = useFittedFontSize(value.length, availableWidth, typography.amount.fontSize);
  return (
    <Text variant="amount" color={color} style={{ fontSize }}>
      {value}{' '}
      <Text variant="amount" color={color} style={styles.currency}>
        {currency}
      </Text>
    </Text>
  );
}

function useFittedFontSize(
  characterCount: number,
  availableWidth: number,
  maxFontSize: number,
): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return Math.min(
    maxFontSize,
    Math.floor(availableWidth / (characterCount * CHARACTER_WIDTH_RATIO * fontScale)),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  rowLabel: { flexShrink: 1 },
  rowValue: { flexShrink: 1, marginStart: 'auto' },
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  column: { flex: 1, paddingHorizontal: spacing.xs },
  currency: { fontSize: typography.rowTitle.fontSize, fontWeight: typography.rowTitle.fontWeight },
});
