import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderAction, Text } from '@/components/ui';
import { useOpenReviewCounts } from '@/hooks/review';
import { t } from '@/lib/i18n';
import { radius, spacing, useColors } from '@/theme';

import { formatReviewCount } from './reviewText';

/** The header action that opens Review, with the count of open items. */
export function ReviewButton(): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const count = useOpenReviewCounts()?.total ?? 0;
  const formattedCount = formatReviewCount(count);
  return (
    <View>
      <HeaderAction
        icon="inbox"
        label={t('review.openLabel', { count, formattedCount })}
        onPress={() => navigation.navigate('Review')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.onPrimary }]}>
          <Text variant="badge" color="primary" maxFontSizeMultiplier={1.2} isCentered>
            {formattedCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    pointerEvents: 'none',
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 20,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
  },
});
