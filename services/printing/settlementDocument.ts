import {
  calculateCountDifference,
  calculateExpectedCash,
  calculateMoneyDifferences,
} from '@/domain/settlements';
import type { Company, Settlement, StockCount } from '@/domain/types';
import {
  formatAmount,
  formatDate,
  formatMoney,
  formatNumber,
  formatTime,
  isolateDirection,
} from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatAmountChange, formatQuantityChange } from '@/lib/vanText';

import { describeSeller, type PrintableDocument, type PrintableFigure } from './printableDocument';

/** The payment methods that a delegate counts, and the settlement field that holds each count. */
export const MONEY_COUNTS = [
  { method: 'cash', fieldName: 'countedCash' },
  { method: 'cheque', fieldName: 'countedCheques' },
] as const;
export type CountedMethod = (typeof MONEY_COUNTS)[number]['method'];
export type ExpectedMoney = Pick<Settlement, 'expectedAmounts' | 'expenses'>;

export function createSettlementDocument(
  settlement: Settlement,
  company: Company,
  delegateName: string,
): PrintableDocument {
  const { resolution, countedCash, countedCheques } = settlement;
  const status = resolution
    ? t('settlement.approvedBy', { name: isolateDirection(resolution.userName) })
    : t('settlement.statuses.submitted');
  return {
    title: t('settlement.title'),
    number: settlement.number,
    date: `${formatDate(settlement.businessDate)}, ${formatTime(settlement.submittedAt)}`,
    stamp: null,
    seller: describeSeller(company),
    buyerLabel: t('settlement.delegate'),
    buyer: { name: delegateName, details: [status] },
    lines: [],
    figures: [
      ...createMoneyFigures(settlement),
      {
        label: t('settlement.handedInTotal'),
        value: formatMoney(countedCash + countedCheques, company.currency),
        isEmphasized: true,
      },
      ...createStockFigures(settlement.stockCounts),
    ],
    footer: settlement.note,
  };
}

/** Returns the figures that lead to the expected amount of `method`, which is the last one. */
export function createExpectedFigures(
  method: CountedMethod,
  money: ExpectedMoney,
): PrintableFigure[] {
  const label = t(`settlement.expected.${method}`);
  if (method === 'cheque' || money.expenses.length === 0)
    return [{ label, value: formatAmount(money.expectedAmounts[method]) }];
  return [
    { label: t('settlement.cashCollected'), value: formatAmount(money.expectedAmounts.cash) },
    ...money.expenses.map(({ description, amount }, index) => ({
      label: t('settlement.expenseFigure', {
        position: index + 1,
        description: isolateDirection(description),
      }),
      value: formatAmount(-amount),
    })),
    { label, value: formatAmount(calculateExpectedCash(money)) },
  ];
}

function createMoneyFigures(settlement: Settlement): PrintableFigure[] {
  const differences = calculateMoneyDifferences(settlement);
  const countFigures = MONEY_COUNTS.flatMap(({ method, fieldName }) => [
    ...createExpectedFigures(method, settlement),
    { label: t(`settlement.counted.${method}`), value: formatAmount(settlement[fieldName]) },
    { label: t(`settlement.difference.${method}`), value: formatAmountChange(differences[method]) },
  ]);
  return [
    {
      label: t('settlement.methods.transfer'),
      value: formatAmount(settlement.expectedAmounts.transfer),
    },
    ...countFigures,
  ];
}

function createStockFigures(counts: StockCount[]): PrintableFigure[] {
  if (counts.length === 0) return [];
  const differingCounts = counts.filter((count) => calculateCountDifference(count) !== 0);
  return [
    { label: t('goodsCount.countedProducts'), value: formatNumber(counts.length) },
    { label: t('goodsCount.differences'), value: formatNumber(differingCounts.length) },
    ...differingCounts.map((count) => ({
      label: t('goodsCount.differenceLabel', {
        name: isolateDirection(count.productName),
        countedQuantity: formatNumber(count.countedQty),
        expectedQuantity: formatNumber(count.expectedQty),
      }),
      value: formatQuantityChange(calculateCountDifference(count), count.unit),
    })),
  ];
}
