import type { ReactElement } from 'react';

import { Button, showToast } from '@/components/ui';
import { listTransferLines, repeatLoadLines } from '@/domain/stockTransfers';
import type { StockLevels, StockLine } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { usePreviousLoad } from '@/hooks/vans';
import { t } from '@/lib/i18n';

interface ShortcutProps {
  onSelect(lines: StockLine[]): void;
}

export function PreviousLoadShortcut({
  delegateId,
  onSelect,
}: ShortcutProps & { delegateId: string }): ReactElement | null {
  const previousLines = usePreviousLoad(delegateId)?.lines ?? [];
  const products = useReplica((replica) => replica.products);
  const lines = repeatLoadLines(previousLines, products);
  if (lines.length === 0) return null;

  function selectLines(): void {
    const omittedCount = previousLines.length - lines.length;
    if (omittedCount > 0)
      showToast({ tone: 'warning', title: t('visit.omittedProducts', { count: omittedCount }) });
    onSelect(lines);
  }

  return (
    <Button
      variant="tinted"
      icon="repeat"
      label={t('stockTransfer.previousLoad')}
      onPress={selectLines}
    />
  );
}

export function FullUnloadShortcut({
  stock,
  onSelect,
}: ShortcutProps & { stock: StockLevels }): ReactElement | null {
  const lines = listTransferLines(stock);
  if (lines.length === 0) return null;
  return (
    <Button
      variant="tinted"
      icon="layers"
      label={t('stockTransfer.everything')}
      onPress={() => onSelect(lines)}
    />
  );
}
