import type { ComponentType, ReactElement } from 'react';

import { TabHeader } from '@/components/TabHeader';
import { HeaderAction, SegmentedControl, StackHeader, type HeaderProps } from '@/components/ui';
import { useCompany } from '@/hooks/services';
import { formatDateRange, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { ReceivablesView } from './receivables/ReceivablesView';
import { REPORT_VIEWS, type ReportHeaderOptions } from './reportViews';
import { SalesView } from './SalesView';
import { useReportFilters } from './useReportFilters';

const VIEW_OPTIONS = REPORT_VIEWS.map((value) => ({ value, label: t(`reports.views.${value}`) }));

export function ReportsTabScreen(): ReactElement {
  return <ReportsScreen Header={TabHeader} />;
}

/** The admin has no Reports tab, and opens this screen from Account. */
export function AdminReportsScreen(): ReactElement {
  return <ReportsScreen Header={StackHeader} />;
}

function ReportsScreen({ Header }: { Header: ComponentType<HeaderProps> }): ReactElement {
  const { currency } = useCompany();
  const filters = useReportFilters();
  const { view, setView } = filters;

  function renderHeader({ dateRange, canExport, onExport }: ReportHeaderOptions): ReactElement {
    return (
      <Header
        title={t('common.tabs.Reports')}
        subtitle={joinDetails(formatDateRange(dateRange), currency)}
        actions={
          <HeaderAction
            icon="download"
            label={t('reports.export.title')}
            isDisabled={!canExport}
            onPress={onExport}
          />
        }
      >
        <SegmentedControl isOnHeader options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Header>
    );
  }

  if (view === 'receivables') return <ReceivablesView renderHeader={renderHeader} />;
  // The key resets the scroll position when the view changes.
  return <SalesView key={view} filters={filters} renderHeader={renderHeader} />;
}
