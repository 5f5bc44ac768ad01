import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { RangeChips, type RangePresets } from '@/components/RangeChips';
import { Screen } from '@/components/ui';
import { useReportQuery } from '@/hooks/reports';
import { useWorkspace } from '@/hooks/services';

import { DelegatePicker } from './DelegatePicker';
import { ExportSheet } from './export/ExportSheet';
import { ReportSections } from './ReportSections';
import { ReportSkeleton } from './ReportSkeleton';
import type { ReportViewProps } from './reportViews';
import type { ReportFilters } from './useReportFilters';

const RANGE_PRESETS: RangePresets = {
  chips: ['last7Days', 'today', 'thisMonth'],
  sheet: ['yesterday', 'lastMonth', 'thisYear', 'last12Months'],
};

/** The period report and the per-delegate report. */
export function SalesView({
  filters,
  renderHeader,
}: ReportViewProps & { filters: ReportFilters }): ReactElement {
  const queryClient = useQueryClient();
  const { sync } = useWorkspace();
  const { view, dateRange, scope } = filters;
  const reportQuery = useReportQuery(scope);
  const report = reportQuery.data;
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Screen
      header={renderHeader({
        dateRange,
        canExport: report !== undefined,
        onExport: () => setIsExportOpen(true),
      })}
      onRefresh={() => Promise.all([queryClient.invalidateQueries(), sync.runSync()])}
    >
      <RangeChips
        presets={RANGE_PRESETS}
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
              onShowReceivables={() => filters.setView('receivables')}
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
