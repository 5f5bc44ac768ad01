import { useState, type ReactElement } from 'react';

import { PagedList } from '@/components/PagedList';
import { Badge, EmptyState, IconCircle, ListRow } from '@/components/ui';
import type { StockMovement } from '@/domain/types';
import { useStockMovementsQuery } from '@/hooks/vans';
import { t } from '@/lib/i18n';
import { formatProductCount, listMovementDetails } from '@/lib/vanText';

import { MovementSheet } from './MovementSheet';
import type { VanSectionProps } from './vanSection';

const MOVEMENT_APPEARANCES = {
  load: { icon: 'download', tone: 'success' },
  unload: { icon: 'upload', tone: 'accent' },
  sale: { icon: 'file-text', tone: 'info' },
  void: { icon: 'slash', tone: 'textMuted' },
  return: { icon: 'rotate-ccw', tone: 'warning' },
  adjustment: { icon: 'clipboard', tone: 'danger' },
} as const;

export function MovementList({ delegateId, ...listProps }: VanSectionProps): ReactElement {
  const query = useStockMovementsQuery(delegateId);
  const [openMovement, setOpenMovement] = useState<StockMovement | null>(null);

  function renderMovement(movement: StockMovement): ReactElement {
    const appearance = MOVEMENT_APPEARANCES[movement.kind];
    return (
      <ListRow
        leading={<IconCircle {...appearance} />}
        title={t(`vans.movementKinds.${movement.kind}`)}
        subtitle={listMovementDetails(movement).join('\n')}
        trailing={
          <Badge tone={appearance.tone} label={formatProductCount(movement.lines.length)} />
        }
        onPress={() => setOpenMovement(movement)}
      />
    );
  }

  return (
    <>
      <PagedList
        {...listProps}
        query={query}
        renderItem={renderMovement}
        emptyState={
          <EmptyState
            icon="repeat"
            title={t('vans.noMovements')}
            hint={t('vans.noMovementsHint')}
          />
        }
      />
      {openMovement && (
        <MovementSheet movement={openMovement} onClose={() => setOpenMovement(null)} />
      )}
    </>
  );
}
