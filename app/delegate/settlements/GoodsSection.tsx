import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui';
import { GoodsCountCard } from '@/components/vans/GoodsCountCard';
import { t } from '@/lib/i18n';

import { GoodsCountSheet } from './GoodsCountSheet';
import { describeCountProgress, type GoodsCount } from './useGoodsCount';

export function GoodsSection({ goodsCount }: { goodsCount: GoodsCount }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isComplete = goodsCount.stockCounts.length > 0 && goodsCount.uncountedCount === 0;

  return (
    <GoodsCountCard counts={goodsCount.stockCounts} subtitle={describeCountProgress(goodsCount)}>
      <Button
        variant="tinted"
        icon="check-square"
        label={t(isComplete ? 'goodsCount.edit' : 'goodsCount.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <GoodsCountSheet goodsCount={goodsCount} onClose={() => setIsSheetOpen(false)} />
      )}
    </GoodsCountCard>
  );
}
