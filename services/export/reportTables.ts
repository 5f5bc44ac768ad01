import type { RankedDelegate, Report, ReportScope } from '@/domain/api/reports';
import { TOP_PRODUCT_COUNT } from '@/domain/reports/aggregation';
import {
  calculateFigures,
  FIGURE_NAMES,
  FIGURE_TYPES,
  type FigureName,
} from '@/domain/reports/figures';
import { summarizeTour } from '@/domain/summaries';
import type { SummaryTotals, Tour } from '@/domain/types';
import { t } from '@/lib/i18n';

import { createAmountColumn, createColumn, createTable, type CsvColumn, type CsvRow } from './csv';

export interface ReportContent {
  scope: ReportScope;
  report: Report;
  currency: string;
  /** `null` in a period report, which has the ranking of delegates instead. */
  delegate: { name: string; tours: Tour[] } | null;
}

/** Returns the scope of the report, followed by one titled table per section. */
export function createReportRows({ scope, report, currency, delegate }: ReportContent): CsvRow[] {
  const totalColumns = createFigureColumns<Report>(FIGURE_NAMES, ({ totals }) => totals);
  return [
    [t('reports.columns.startDate'), scope.startDate],
    [t('reports.columns.endDate'), scope.endDate],
    [t('reports.columns.delegate'), delegate?.name ?? t('reports.columns.allDelegates')],
    [t('reports.columns.currency'), currency],
    ...createSection(
      t('reports.totals'),
      totalColumns.map((column) => [column.header, column.getCell(report)]),
    ),
    ...(delegate ? createTourSection(delegate.tours) : createRankingSection(report)),
    ...createPosClassSection(report),
    ...createProductSection(report),
    ...createDaySection(report),
  ];
}

function createRankingSection({ delegateRanking }: Report): CsvRow[] {
  const table = createTable(delegateRanking, [
    createColumn(t('reports.columns.delegate'), (delegate) => delegate.name),
    ...createFigureColumns<RankedDelegate>(FIGURE_NAMES, (delegate) => delegate.totals),
  ]);
  return createSection(t('reports.ranking'), table);
}

function createTourSection(tours: Tour[]): CsvRow[] {
  const table = createTable(tours, [
    createColumn(t('reports.columns.date'), (tour) => tour.date),
    createColumn(t('reports.columns.route'), (tour) => tour.routeName),
    createColumn(t('reports.columns.state'), (tour) => t(`tourStates.${tour.state}`)),
    createColumn(t('reports.columns.stopCount'), (tour) => tour.visits.length),
    ...createFigureColumns<Tour>(
      ['visitedCount', 'skippedCount', 'missedCount'],
      (tour) => summarizeTour(tour).totals,
    ),
    createAmountColumn(t('reports.figures.sales'), (tour) => tour.salesTotal),
  ]);
  return createSection(t('reports.records.titles.tours'), table);
}

function createPosClassSection({ salesByPosClass }: Report): CsvRow[] {
  const table = createTable(salesByPosClass, [
    createColumn(t('reports.columns.posClass'), (posClass) => posClass.name),
    createAmountColumn(t('reports.figures.sales'), (posClass) => posClass.sales),
  ]);
  return createSection(t('reports.posClassChart.title'), table);
}

function createProductSection({ topProducts }: Report): CsvRow[] {
  const table = createTable(topProducts, [
    createColumn(t('documents.product'), (product) => product.name),
    createColumn(t('reports.columns.sku'), (product) => product.sku),
    createColumn(t('reports.columns.unit'), (product) => product.unit),
    createColumn(t('documents.quantity'), (product) => product.qty),
    createAmountColumn(t('reports.columns.lineValue'), (product) => product.lineValue),
  ]);
  return createSection(t('reports.topProducts', { productCount: TOP_PRODUCT_COUNT }), table);
}

function createDaySection({ salesByDay }: Report): CsvRow[] {
  const table = createTable(salesByDay, [
    createColumn(t('reports.columns.date'), (day) => day.date),
    createAmountColumn(t('reports.figures.sales'), (day) => day.sales),
  ]);
  return createSection(t('reports.salesChart.titles.day'), table);
}

function createSection(title: string, rows: CsvRow[]): CsvRow[] {
  return [[], [title], ...rows];
}

function createFigureColumns<Item>(
  names: readonly FigureName[],
  getTotals: (item: Item) => SummaryTotals,
): CsvColumn<Item>[] {
  return names.map((name) => {
    const header = t(`reports.figures.${name}`);
    const getValue = (item: Item): number => calculateFigures(getTotals(item))[name];
    return FIGURE_TYPES[name] === 'amount'
      ? createAmountColumn(header, getValue)
      : createColumn(header, getValue);
  });
}
