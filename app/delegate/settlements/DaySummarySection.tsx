import type { ReactElement } from 'react';

import { FigureStrip, SectionHeader } from '@/components/ui';
import { summarizeDay } from '@/domain/daySummary';
import type { BusinessDate } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { useCompany } from '@/hooks/services';
import { createCountOptions } from '@/lib/countOptions';
import { formatAmount } from '@/lib/format';
import { t } from '@/lib/i18n';

export function DaySummarySection({ today }: { today: BusinessDate }): ReactElement {
  const { currency } = useCompany();
  const projection = useProjection((state) => state);
  const { invoiceCount, sales, returns, collected } = summarizeDay(projection, today);
  return (
    <>
      <SectionHeader title={t('settlement.daySummary', createCountOptions(invoiceCount))} />
      <FigureStrip
        figures={[
          { label: t('today.sales', { currency }), value: formatAmount(sales) },
          { label: t('settlement.returns'), value: formatAmount(returns) },
          { label: t('today.collected'), value: formatAmount(collected) },
        ]}
      />
    </>
  );
}
