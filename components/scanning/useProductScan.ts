import { findProductByCode } from '@/domain/scanning';
import { searchIndex } from '@/domain/search';
import type { Product } from '@/domain/types';
import { useProductIndex } from '@/hooks/replica';
import { getErrorText } from '@/lib/errorText';
import { formatNumber, isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

/** Adds one unit of `product`, and returns its new quantity. It throws an `AppError` to refuse. */
export type AddUnitHandler = (product: Product) => number | Promise<number>;

export interface ScanResult {
  /** `success` if a unit was added. */
  tone: 'success' | 'danger';
  title: string;
  message: string;
}

interface ProductScan {
  scanCode(code: string): Promise<ScanResult>;
  /** True for text that finds products without being a whole barcode or SKU. */
  isSearchQuery(text: string): boolean;
}

export function useProductScan(addUnit: AddUnitHandler): ProductScan {
  const productIndex = useProductIndex();

  async function scanCode(code: string): Promise<ScanResult> {
    const product = findProductByCode(productIndex.items, code);
    if (!product)
      return {
        tone: 'danger',
        title: t('scanner.unknown'),
        message: t('scanner.unknownHint', { code }),
      };
    const title = product.name;
    if (!product.active) return { tone: 'danger', title, message: t('scanner.inactive') };
    try {
      const quantity = formatNumber(await addUnit(product));
      const unit = isolateDirection(product.unit);
      return { tone: 'success', title, message: t('scanner.added', { quantity, unit }) };
    } catch (error) {
      return { tone: 'danger', title, message: getErrorText(error) };
    }
  }

  function isSearchQuery(text: string): boolean {
    return (
      !findProductByCode(productIndex.items, text) && searchIndex(productIndex, text).length > 0
    );
  }

  return { scanCode, isSearchQuery };
}
