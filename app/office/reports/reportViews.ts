import type { ReactElement } from 'react';

import type { DateRange } from '@/domain/types';

export const REPORT_VIEWS = ['period', 'delegate', 'receivables'] as const;
export type ReportView = (typeof REPORT_VIEWS)[number];

export interface ReportHeaderOptions {
  dateRange: DateRange;
  canExport: boolean;
  onExport(): void;
}

export interface ReportViewProps {
  /** Renders the header that all views share, with the control that switches between them. */
  renderHeader(options: ReportHeaderOptions): ReactElement;
}
