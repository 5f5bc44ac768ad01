import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeadlineAmount } from '@/components/HeadlineAmount';
import { FigureRow, Gradient, ProgressBar } from '@/components/ui';
import { AGING_BUCKETS, type Receivables } from '@/domain/receivables';
import { createCountOptions } from '@/lib/countOptions';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';
import { radius, spacing } from '@/theme';

import { BUCKET_TONES } from './bucketTones';
import { ReportCard } from '../ReportCard';

export function DebtSummary({ receivables }: { receivables: Receivables }): ReactElement {
  const { totalDebt, aging, debtors } = receivables;
  return (
    <>
      <Gradient style={styles.total}>
        <HeadlineAmount
          label={t('reports.customerDebt')}
          amount={totalDebt}
          caption={t('receivables.debtorCount', createCountOptions(debtors.length))}
        />
      </Gradient>
      <ReportCard title={t('receivables.agingTitle')}>
        {AGING_BUCKETS.map((bucket) => {
          const label = t(`receivables.buckets.${bucket}`);
          return (
            <View key={bucket} style={styles.bucket}>
              <FigureRow label={label} value={formatAmount(aging[bucket])} />
              <View aria-hidden>
                <ProgressBar
                  label={label}
                  fraction={aging[bucket] / totalDebt}
                  color={BUCKET_TONES[bucket]}
                />
              </View>
            </View>
          );
        })}
      </ReportCard>
    </>
  );
}

const styles = StyleSheet.create({
  total: { borderRadius: radius.dialog, padding: spacing.lg },
  bucket: { gap: spacing.xs },
});
