import { useQueryClient } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { TabHeader } from '@/components/TabHeader';
import {
  HeaderAction,
  Screen,
  SegmentedControl,
  StackHeader,
  type HeaderProps,
} from '@/components/ui';
import { useReportQuery } from '@/hooks/reports';
import { useCompany, useWorkspace } from '@/hooks/services';
import { formatDateRange, joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

import { DelegatePicker } from './DelegatePicker';
import { ExportSheet } from './export/ExportSheet';
import { RangeChips } from './RangeChips';
import { ReportSections } from './ReportSections';
import { ReportSkeleton } from './ReportSkeleton';
import { REPORT_VIEWS, useReportFilters } from './useReportFilters';

const VIEW_OPTIONS = REPORT_VIEWS.map((value) => ({ value, label: t(`reports.views.${value}`) }));

export function ReportsTabScreen(): ReactElement {
  return <ReportsScreen Header={TabHeader} />;
}

/** The admin has no Reports tab, and opens this screen from Account. */
export function AdminReportsScreen(): ReactElement {
  return <ReportsScreen Header={StackHeader} />;
}

function ReportsScreen({ Header }: { Header: ComponentType<HeaderProps> }): ReactElement {
  const queryClient = useQueryClient();
  const { sync } = useWorkspace();
  const { currency } = useCompany();
  const filters = useReportFilters();
  const { view, dateRange, scope } = filters;
  const reportQuery = useReportQuery(scope);
  const report = reportQuery.data;
  const [isExportOpen, setIsExportOpen] = useState(false);

  const header = (
    <Header
      title={t('common.tabs.Reports')}
      subtitle={joinDetails(formatDateRange(dateRange), currency)}
      actions={
        <HeaderAction
          icon="download"
          label={t('reports.export.title')}
          isDisabled={!report}
          onPress={() => setIsExportOpen(true)}
        />
      }
    >
      <SegmentedControl isOnHeader options={VIEW_OPTIONS} value={view} onChange={filters.setView} />
    </Header>
  );

  return (
    // The key resets the scroll position when the view changes.
    <Screen
      key={view}
      header={header}
      onRefresh={() => Promise.all([queryClient.invalidateQueries(), sync.runSync()])}
    >
      <RangeChips
        selection={filters.rangeSelection}
        dateRange={dateRange}
        onChange={filters.setRangeSelection}
      />
      {view === 'delegate' && (
        <DelegatePicker delegateId={scope?.delegateId ?? null} onChange={filters.selectDelegate} />
      )}
      <StaleDataNotice query={reportQuery} />
      {scope && reportQuery.isPending && <ReportSkeleton />}
      {scope && !reportQuery.isPending && (
        <QueryGate query={reportQuery}>
          {report && (
            <ReportSections
              scope={scope}
              report={report}
              onSelectRange={filters.setRangeSelection}
              onSelectDelegate={filters.selectDelegate}
            />
          )}
        </QueryGate>
      )}
      {isExportOpen && scope && report && (
        <ExportSheet scope={scope} report={report} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}
