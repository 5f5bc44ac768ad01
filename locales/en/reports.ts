import type { ReportErrorCode } from '@/domain/api/reports';
import { LIMITS } from '@/domain/limits';
import type { FigureName } from '@/domain/reports/figures';
import type { RangePreset } from '@/domain/reports/ranges';

export const reportErrors: Record<ReportErrorCode, string> = {
  reportRangeTooLong: `A report can cover up to ${LIMITS.reportRangeDays} days. Choose a shorter range.`,
};

const figures: Record<FigureName, string> = {
  tourCount: 'Tours',
  visitedCount: 'Visited',
  skippedCount: 'Skipped',
  missedCount: 'Missed',
  invoiceCount: 'Invoices',
  subtotal: 'Subtotal',
  discount: 'Discount',
  tax: 'Tax',
  sales: 'Sales',
  collected: 'Collected',
  outstanding: 'Outstanding',
  voidCount: 'Voided invoices',
  voidTotal: 'Voided total',
};

const presets: Record<RangePreset, string> = {
  last7Days: '7 days',
  today: 'Today',
  yesterday: 'Yesterday',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  thisYear: 'This year',
  last12Months: '12 months',
};

export const reportTexts = {
  reports: {
    figures,
    presets,
    views: { period: 'Period', delegate: 'Per delegate' },
    customRange: 'Custom',
    chooseDates: 'Choose dates',
    noSales: 'No sales in this period',
    totals: 'Totals',
    activity: 'Tours and visits',
    outstandingHint: 'Outstanding is sales minus collected in this period.',
    customerDebt: 'Total customer debt',
    customerDebtHint: 'What all customers owe now, from any date.',
    delegate: {
      choose: 'Choose a delegate',
      change: 'Change delegate',
      inactive: 'Inactive',
      empty: 'No delegates yet',
      emptyHint: 'An admin adds delegates in People.',
    },
    salesChart: {
      titles: { day: 'Sales by day', week: 'Sales by week', month: 'Sales by month' },
      previous: 'Earlier',
      next: 'Later',
      showInvoices: 'Show invoices',
      showDays: 'Show days',
    },
    posClassChart: { title: 'Sales by POS class', remainder: 'Other classes' },
    topProducts: 'Top {{productCount}} products',
    ranking: 'Delegates by sales',
    invoiceCount_one: '{{formattedCount}} invoice',
    invoiceCount_other: '{{formattedCount}} invoices',
    visitProgress: '{{doneCount}}/{{visitCount}} visits',
    records: {
      title: 'Records',
      seeAll: 'See all',
      loadMore: 'Load more',
      titles: {
        invoices: 'Invoices',
        voidedInvoices: 'Voided invoices',
        payments: 'Payments',
        tours: 'Tours',
      },
      empty: {
        invoices: 'No invoices in this period',
        voidedInvoices: 'No voided invoices in this period',
        payments: 'No payments in this period',
        tours: 'No tours started in this period',
      },
      emptyHint: 'Records appear after a handheld syncs.',
    },
    export: {
      title: 'Export',
      action: 'Export CSV',
      progress_zero: 'Preparing the file',
      progress_one: 'Preparing the file: {{formattedCount}} row',
      progress_other: 'Preparing the file: {{formattedCount}} rows',
      tooLarge:
        'A file can hold up to {{maxRowCount}} rows. Choose a shorter range or one delegate.',
      needsConnection: 'This export needs a connection.',
      names: {
        report: 'Report',
        invoices: 'Invoices',
        invoiceLines: 'Invoice lines',
        payments: 'Payments',
        voidedInvoices: 'Voided invoices',
      },
      descriptions: {
        report: 'The totals and every list',
        invoices: 'One row per issued invoice',
        invoiceLines: 'One row per product sold',
        payments: 'Payments and reversals',
        voidedInvoices: 'With the reason for each',
      },
    },
    columns: {
      startDate: 'From',
      endDate: 'To',
      currency: 'Currency',
      date: 'Date',
      time: 'Time',
      number: 'Number',
      delegate: 'Delegate',
      allDelegates: 'All delegates',
      taxNumber: 'Customer tax number',
      posClass: 'POS class',
      sku: 'SKU',
      unit: 'Unit',
      lineValue: 'Line value',
      discountPct: 'Discount %',
      taxRate: 'Tax %',
      paidAtIssue: 'Paid at issue',
      isOnTour: 'On a tour',
      isReversal: 'Reversal',
      voidReason: 'Void reason',
      route: 'Route',
      state: 'State',
      stopCount: 'Stops',
      yes: 'Yes',
      no: 'No',
    },
  },
};
