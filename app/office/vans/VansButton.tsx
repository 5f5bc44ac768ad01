import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderAction } from '@/components/ui';
import { useSubmittedSettlementsQuery } from '@/hooks/vans';
import { t } from '@/lib/i18n';

import { formatReviewCount } from '../review/reviewText';

/** The header action that opens Vans, with the count of settlements that await approval. */
export function VansButton(): ReactElement {
  const navigation = useNavigation();
  const count = useSubmittedSettlementsQuery().data?.length ?? 0;
  const formattedCount = formatReviewCount(count);
  return (
    <HeaderAction
      icon="truck"
      label={t('vans.openLabel', { count, formattedCount })}
      badge={count > 0 ? formattedCount : undefined}
      onPress={() => navigation.navigate('Vans')}
    />
  );
}
