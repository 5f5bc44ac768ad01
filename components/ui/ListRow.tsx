import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** Usually an `IconCircle`. */
  leading?: ReactNode;
  /** A formatted amount. It is never truncated. */
  value?: string;
  valueColor?: ColorName;
  /** A badge or a control, below `value` if there is one. */
  trailing?: ReactNode;
}

/** The layout of a row, for use inside a larger card. */
export function RowContent({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  value,
  valueColor,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.content}>
      {leading}
      <View style={[styles.body, value ? styles.wrappingBody : null]}>
        <View style={[styles.texts, value ? styles.textsBesideValue : null]}>
          <Text variant="rowTitle" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor} numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value || trailing ? (
          <View style={styles.trailing}>
            {value ? (
              <Text variant="rowTitle" color={valueColor}>
                {value}
              </Text>
            ) : null}
            {trailing}
          </View>
        ) : null}
      </View>
    </View>
  );
}

/** A card with one row. A pressable row with nothing at its end shows a chevron. */
export function ListRow({
  onPress,
  trailing,
  ...props
}: RowContentProps & { onPress?(): void }): ReactElement {
  const hasChevron = onPress !== undefined && !props.value && !trailing;
  return (
    <Card onPress={onPress} style={styles.card}>
      <RowContent {...props} trailing={hasChevron ? <Icon name="chevron-right" /> : trailing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, minHeight: 64, justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  // A long amount moves below the title instead of squeezing it.
  wrappingBody: { flexWrap: 'wrap' },
  texts: { flex: 1 },
  textsBesideValue: { minWidth: '56%' },
  trailing: { marginStart: 'auto', alignItems: 'flex-end', gap: spacing.xs },
});
