import type { ReactElement } from 'react';

import { FigureStrip } from '@/components/ui';
import { summarizeDay } from '@/domain/daySummary';
import type { BusinessDate } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { useCompany } from '@/hooks/services';
import { formatAmount, formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';

export function DayFigures({ today }: { today: BusinessDate }): ReactElement {
  const { currency } = useCompany();
  const projection = useProjection((state) => state);
  const { sales, collected, invoiceCount } = summarizeDay(projection, today);
  return (
    <FigureStrip
      figures={[
        { label: t('today.sales', { currency }), value: formatAmount(sales) },
        { label: t('today.collected'), value: formatAmount(collected) },
        { label: t('today.invoices', { count: invoiceCount }), value: formatNumber(invoiceCount) },
      ]}
    />
  );
}
