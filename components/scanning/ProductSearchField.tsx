import { useState, type ReactElement } from 'react';

import { IconButton, playSuccessHaptic, SearchField, showToast } from '@/components/ui';
import { t } from '@/lib/i18n';

import { ProductScannerSheet } from './ProductScannerSheet';
import { useProductScan, type AddUnitHandler } from './useProductScan';

interface ProductSearchFieldProps {
  placeholder: string;
  onSearch(query: string): void;
  onAddUnit: AddUnitHandler;
}

/** A search field that also adds products, from the camera or from a keyboard-wedge scanner. */
export function ProductSearchField({ onAddUnit, ...props }: ProductSearchFieldProps): ReactElement {
  const { scanCode, isSearchQuery } = useProductScan(onAddUnit);
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function submitText(text: string): boolean {
    if (isSearchQuery(text)) return false;
    void scanCode(text).then((result) => {
      showToast(result);
      if (result.tone === 'success') playSuccessHaptic();
    });
    return true;
  }

  return (
    <>
      <SearchField
        {...props}
        onSubmit={submitText}
        trailing={
          <IconButton
            icon="maximize"
            color="accent"
            label={t('scanner.scanProducts')}
            onPress={() => setIsScannerOpen(true)}
          />
        }
      />
      {isScannerOpen && (
        <ProductScannerSheet onScan={scanCode} onClose={() => setIsScannerOpen(false)} />
      )}
    </>
  );
}
