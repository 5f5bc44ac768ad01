import type { PosClassInput, ProductInput } from './api/catalogue';
import { recordValueChange } from './previousValues';
import type { EpochMs, PosClass, Product } from './types';
import { normalizeUniqueValue } from './uniqueValues';

export function createProduct(input: ProductInput, companyId: string): Product {
  return { ...input, companyId, previousValues: [] };
}

/** Keeps a replaced price in `previousValues`, because an offline handheld may still use it. */
export function editProduct(product: Product, input: ProductInput, now: EpochMs): Product {
  const priceChange = { oldValue: product.unitPrice, newValue: input.unitPrice };
  return {
    ...product,
    ...input,
    previousValues: recordValueChange(product.previousValues, priceChange, now),
  };
}

export function createPosClass(input: PosClassInput, companyId: string): PosClass {
  return { ...input, companyId, deleted: false, previousValues: [] };
}

export function editPosClass(posClass: PosClass, input: PosClassInput, now: EpochMs): PosClass {
  const discountChange = { oldValue: posClass.discountPct, newValue: input.discountPct };
  return {
    ...posClass,
    ...input,
    previousValues: recordValueChange(posClass.previousValues, discountChange, now),
  };
}

/** Returns the id of each class by the `normalizeUniqueValue` of its name. */
export function indexPosClassIds(posClasses: Iterable<PosClass>): Map<string, string> {
  return new Map(Array.from(posClasses, ({ id, name }) => [normalizeUniqueValue(name), id]));
}
