import type { BusinessDate, DateRange, MinorUnits, SummaryTotals } from '../types';

export type ReportErrorCode = 'reportRangeTooLong';

/** The records that a report covers. */
export interface ReportScope extends DateRange {
  /** `null` is every delegate. */
  delegateId: string | null;
}

export interface DaySales {
  date: BusinessDate;
  sales: MinorUnits;
}

export interface PosClassSales {
  id: string;
  name: string;
  sales: MinorUnits;
}

export interface RankedProduct {
  id: string;
  sku: string;
  name: string;
  unit: string;
  qty: number;
  /** Before discount and tax. */
  lineValue: MinorUnits;
}

export interface RankedDelegate {
  id: string;
  name: string;
  totals: SummaryTotals;
}

/** `salesByDay` has every date of the range in order. The other lists start with the largest. */
export interface Report {
  totals: SummaryTotals;
  salesByDay: DaySales[];
  salesByPosClass: PosClassSales[];
  topProducts: RankedProduct[];
  delegateRanking: RankedDelegate[];
}

export interface ReportCallables {
  getReport: { request: ReportScope; response: Report };
}
