import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { ROW_STATUSES, type RowStatus } from '@/domain/api/imports';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { radius, shadows, spacing, useColors } from '@/theme';

export const STATUS_ICONS = {
  new: { icon: 'plus', tone: 'success' },
  changed: { icon: 'edit-2', tone: 'info' },
  unchanged: { icon: 'check', tone: 'textMuted' },
  invalid: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface StatusTilesProps {
  counts: Record<RowStatus, number>;
  selectedStatus: RowStatus;
  onSelect(status: RowStatus): void;
}

/** The row count of each status. Selecting one lists its rows. */
export function StatusTiles({ counts, selectedStatus, onSelect }: StatusTilesProps): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" style={styles.grid}>
      {ROW_STATUSES.map((status) => {
        const label = t(`importRows.statuses.${status}`);
        const countText = formatNumber(counts[status]);
        const tone = counts[status] > 0 ? STATUS_ICONS[status].tone : 'textMuted';
        const borderColor = status === selectedStatus ? colors.accent : colors.transparent;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={`${label}: ${countText}`}
            aria-checked={status === selectedStatus}
            onPress={() => onSelect(status)}
            style={[styles.tile, { backgroundColor: colors.surface, borderColor }]}
          >
            <View style={styles.figure}>
              <Text variant="screenTitle" color={tone}>
                {countText}
              </Text>
              <Icon name={STATUS_ICONS[status].icon} color={tone} size={18} />
            </View>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    boxShadow: shadows.card,
  },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
