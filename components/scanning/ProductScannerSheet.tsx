import { useState, type ReactElement } from 'react';

import { Button, Notice, playErrorHaptic, playSuccessHaptic, Sheet } from '@/components/ui';
import { t } from '@/lib/i18n';

import { BarcodeScanner } from './BarcodeScanner';
import type { ScanResult } from './useProductScan';

interface ProductScannerSheetProps {
  onScan(code: string): Promise<ScanResult>;
  onClose(): void;
}

/** Scans continuously, and shows the latest result and the count of added units. */
export function ProductScannerSheet({ onScan, onClose }: ProductScannerSheetProps): ReactElement {
  const [addedCount, setAddedCount] = useState(0);
  const [latestResult, setLatestResult] = useState<ScanResult | null>(null);

  async function handleScan(code: string): Promise<void> {
    const result = await onScan(code);
    setLatestResult(result);
    if (result.tone === 'success') {
      setAddedCount((count) => count + 1);
      playSuccessHaptic();
    } else {
      playErrorHaptic();
    }
  }

  return (
    <Sheet
      title={t('scanner.scanProducts')}
      subtitle={t('scanner.addedCount', { count: addedCount })}
      onClose={onClose}
      footer={
        <Button
          variant={addedCount > 0 ? 'filled' : 'tinted'}
          label={t('common.done')}
          onPress={onClose}
        />
      }
    >
      <BarcodeScanner onScan={(code) => void handleScan(code)}>
        {latestResult ? (
          <Notice {...latestResult} />
        ) : (
          <Notice tone="accent" title={t('scanner.aim')} message={t('scanner.repeatHint')} />
        )}
      </BarcodeScanner>
    </Sheet>
  );
}
