import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderAction } from '@/components/ui';
import { useOpenReviewCounts } from '@/hooks/review';
import { t } from '@/lib/i18n';

import { formatReviewCount } from './reviewText';

/** The header action that opens Review, with the count of open items. */
export function ReviewButton(): ReactElement {
  const navigation = useNavigation();
  const count = useOpenReviewCounts()?.total ?? 0;
  const formattedCount = formatReviewCount(count);
  return (
    <HeaderAction
      icon="inbox"
      label={t('review.openLabel', { count, formattedCount })}
      badge={count > 0 ? formattedCount : undefined}
      onPress={() => navigation.navigate('Review')}
    />
  );
}
