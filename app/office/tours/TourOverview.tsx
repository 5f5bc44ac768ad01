import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { FigureList } from '@/components/records/DocumentCard';
import { FigureStrip, type Figure } from '@/components/ui';
import { isInvoiceCounted } from '@/domain/invoices';
import type { Tour } from '@/domain/types';
import type { TourDetail } from '@/hooks/tours';
import { formatAmount, formatDateTime, formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';

import { TourProgressCard } from './TourProgressCard';
import { useDelegateStatusLookup } from './useDelegateStatusLookup';

export function TourOverview({ tour, invoices, payments }: TourDetail): ReactElement {
  const getDelegateStatus = useDelegateStatusLookup();
  const delegate = getDelegateStatus(tour.delegateId);
  const detailFigures = listDetailFigures(tour, delegate.deviceLabel);
  const invoiceCount = invoices.filter(isInvoiceCounted).length;
  const collectedAmount = sumBy(payments, (payment) => payment.amount);
  return (
    <>
      <TourProgressCard tour={tour} delegate={delegate}>
        {detailFigures.length > 0 && (
          <>
            <Divider />
            <FigureList figures={detailFigures} />
          </>
        )}
      </TourProgressCard>
      {tour.startedAt !== null && (
        <FigureStrip
          figures={[
            {
              label: t('tours.detail.invoices', { count: invoiceCount }),
              value: formatNumber(invoiceCount),
            },
            { label: t('tours.detail.collected'), value: formatAmount(collectedAmount) },
            {
              label: t('tours.detail.outstanding'),
              value: formatAmount(tour.salesTotal - collectedAmount),
            },
          ]}
        />
      )}
    </>
  );
}

function listDetailFigures(
  { startedAt, endedAt }: Tour,
  deviceLabel: string | undefined,
): Figure[] {
  const figures: Figure[] = [];
  if (deviceLabel) figures.push({ label: t('tours.detail.device'), value: deviceLabel });
  if (startedAt !== null)
    figures.push({ label: t('tours.detail.started'), value: formatDateTime(startedAt) });
  if (endedAt !== null)
    figures.push({ label: t('tours.detail.ended'), value: formatDateTime(endedAt) });
  return figures;
}
