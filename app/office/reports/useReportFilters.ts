import { useState } from 'react';

import type { ReportScope } from '@/domain/api/reports';
import { resolveRange, type RangeSelection } from '@/domain/reports/ranges';
import type { DateRange } from '@/domain/types';
import { useDelegates } from '@/hooks/users';
import { useToday } from '@/hooks/useToday';

import type { ReportView } from './reportViews';

export interface ReportFilters {
  view: ReportView;
  rangeSelection: RangeSelection;
  dateRange: DateRange;
  /** `null` in the delegate view while there is no delegate. */
  scope: ReportScope | null;
  setView(view: ReportView): void;
  setRangeSelection(selection: RangeSelection): void;
  /** Also switches to the delegate view. */
  selectDelegate(delegateId: string): void;
}

export function useReportFilters(): ReportFilters {
  const [view, setView] = useState<ReportView>('period');
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('last7Days');
  const [selectedDelegateId, setSelectedDelegateId] = useState<string | null>(null);
  const dateRange = resolveRange(rangeSelection, useToday());
  const delegates = useDelegates();

  function getScope(): ReportScope | null {
    if (view !== 'delegate') return { ...dateRange, delegateId: null };
    const defaultDelegate = delegates.find((delegate) => delegate.active) ?? delegates[0];
    const delegateId = selectedDelegateId ?? defaultDelegate?.id;
    return delegateId ? { ...dateRange, delegateId } : null;
  }

  function selectDelegate(delegateId: string): void {
    setSelectedDelegateId(delegateId);
    setView('delegate');
  }

  return {
    view,
    rangeSelection,
    dateRange,
    scope: getScope(),
    setView,
    setRangeSelection,
    selectDelegate,
  };
}
