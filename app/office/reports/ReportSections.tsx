import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FigureStrip, SectionHeader } from '@/components/ui';
import type { Report, ReportScope } from '@/domain/api/reports';
import type { FigureName } from '@/domain/reports/figures';
import type { DateRange } from '@/domain/types';
import { t } from '@/lib/i18n';
import { formatFigure } from '@/lib/reportText';

import { PosClassChartCard } from './charts/PosClassChartCard';
import { SalesChartCard } from './charts/SalesChartCard';
import { CustomerDebtCard } from './CustomerDebtCard';
import { DelegateRanking } from './DelegateRanking';
import { RecentTours } from './records/RecentTours';
import { RecordLinks } from './records/RecordLinks';
import { TopProductsCard } from './TopProductsCard';
import { TotalsCard } from './TotalsCard';

const SALES_FIGURES: FigureName[] = ['sales', 'returns', 'netSales'];
const COLLECTION_FIGURES: FigureName[] = ['collected', 'outstanding'];
const ACTIVITY_FIGURES: FigureName[] = ['tourCount', 'visitedCount', 'skippedCount', 'missedCount'];

interface ReportSectionsProps {
  scope: ReportScope;
  report: Report;
  onSelectRange(dateRange: DateRange): void;
  onSelectDelegate(delegateId: string): void;
  onShowReceivables(): void;
}

/** A period report leads with its charts, and a delegate's report with the work done. */
export function ReportSections({
  scope,
  report,
  onSelectRange,
  onSelectDelegate,
  onShowReceivables,
}: ReportSectionsProps): ReactElement {
  const navigation = useNavigation();
  const { totals } = report;
  const headline = (
    <>
      <FigureStrip figures={SALES_FIGURES.map((name) => formatFigure(totals, name))} />
      <FigureStrip figures={COLLECTION_FIGURES.map((name) => formatFigure(totals, name))} />
    </>
  );
  const activity = (
    <FigureStrip figures={ACTIVITY_FIGURES.map((name) => formatFigure(totals, name))} />
  );
  const salesAnalysis = (
    <>
      <SalesChartCard
        // The key resets the selected bar when the scope changes.
        key={JSON.stringify(scope)}
        salesByDay={report.salesByDay}
        onShowDays={onSelectRange}
        onShowInvoices={(dateRange) =>
          navigation.navigate('ReportRecords', {
            kind: 'invoices',
            scope: { ...scope, ...dateRange },
          })
        }
      />
      <PosClassChartCard posClasses={report.salesByPosClass} />
      <TopProductsCard products={report.topProducts} />
      <TotalsCard totals={totals} />
    </>
  );

  if (scope.delegateId !== null) {
    return (
      <>
        {headline}
        {activity}
        <RecordLinks scope={scope} totals={totals} />
        <RecentTours scope={scope} tourCount={totals.tourCount} />
        {salesAnalysis}
      </>
    );
  }
  return (
    <>
      {headline}
      {salesAnalysis}
      <CustomerDebtCard onPress={onShowReceivables} />
      <SectionHeader title={t('reports.records.title')} />
      <RecordLinks scope={scope} totals={totals} />
      <SectionHeader title={t('reports.activity')} />
      {activity}
      <DelegateRanking delegates={report.delegateRanking} onSelect={onSelectDelegate} />
    </>
  );
}
