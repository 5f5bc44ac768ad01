import { exceedsStock, type StockItem } from '@/domain/stockItems';
import type { BusinessDate, MinorUnits, StockMovement, Van } from '@/domain/types';

import { createCountOptions } from './countOptions';
import {
  formatAmount,
  formatNumber,
  formatDateTime,
  formatRelativeTime,
  isolateDirection,
} from './format';
import { t } from './i18n';

/** Returns, for example, `+2.00`, `0.00` or `−2.00`. */
export function formatAmountChange(amount: MinorUnits): string {
  return amount > 0 ? `+${formatAmount(amount)}` : formatAmount(amount);
}

/** Returns, for example, `+2` or, with `unit`, `−1 carton`. */
export function formatQuantityChange(qty: number, unit?: string): string {
  const change = qty > 0 ? `+${formatNumber(qty)}` : formatNumber(qty);
  return unit ? `${change} ${isolateDirection(unit)}` : change;
}

export function formatProductCount(productCount: number): string {
  return t('vanStock.productCount', createCountOptions(productCount));
}

/** Describes a van's `stockQty` of a product, of which `outgoingQty` is about to leave. */
export function describeAvailability(stockQty: number, outgoingQty: number): string {
  const isExceeded = exceedsStock(outgoingQty, stockQty);
  if (stockQty <= 0) return t(isExceeded ? 'vanStock.exceededNone' : 'vanStock.none');
  return t(isExceeded ? 'vanStock.exceeded' : 'vanStock.available', {
    quantity: formatNumber(stockQty),
  });
}

export function describeExpectedQuantity({ qty, product }: StockItem): string {
  return t('goodsCount.expected', {
    quantity: formatNumber(qty),
    unit: isolateDirection(product.unit),
  });
}

/** Returns the document or user that caused the movement, and its time. */
export function listMovementDetails({ documentNumber, userName, at }: StockMovement): string[] {
  return [documentNumber ?? userName ?? '', formatDateTime(at)];
}

export function describeLastSettlement({ lastSettledAt }: Van, today: BusinessDate): string {
  return lastSettledAt === null
    ? t('settlement.neverSettled')
    : t('settlement.lastSettled', { time: formatRelativeTime(lastSettledAt, today) });
}
