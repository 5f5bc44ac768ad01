import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { FigureStrip } from '@/components/ui';
import { isInvoiceCounted } from '@/domain/invoices';
import type { BusinessDate } from '@/domain/types';
import { useProjection } from '@/hooks/delegateRecords';
import { useCompany } from '@/hooks/services';
import { formatAmount, formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';

export function DayFigures({ today }: { today: BusinessDate }): ReactElement {
  const { currency } = useCompany();
  const projection = useProjection((state) => state);
  const invoices = [...projection.invoices.values()].filter(
    (invoice) => invoice.businessDate === today && isInvoiceCounted(invoice),
  );
  const payments = [...projection.payments.values()].filter(
    (payment) => payment.businessDate === today,
  );
  return (
    <FigureStrip
      figures={[
        {
          label: t('today.sales', { currency }),
          value: formatAmount(sumBy(invoices, (invoice) => invoice.total)),
        },
        {
          label: t('today.collected'),
          value: formatAmount(sumBy(payments, (payment) => payment.amount)),
        },
        {
          label: t('today.invoices', { count: invoices.length }),
          value: formatNumber(invoices.length),
        },
      ]}
    />
  );
}
