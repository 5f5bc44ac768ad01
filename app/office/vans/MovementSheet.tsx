import type { ReactElement } from 'react';

import { ItemList, RowContent, Sheet } from '@/components/ui';
import type { StockMovement } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import { formatQuantityChange, listMovementDetails } from '@/lib/vanText';

/** A longer movement gets a full-height sheet with a recycling list. */
const MAX_STATIC_ROW_COUNT = 12;

interface MovementSheetProps {
  movement: StockMovement;
  onClose(): void;
}

export function MovementSheet({ movement, onClose }: MovementSheetProps): ReactElement {
  const products = useReplica((replica) => replica.products);
  const rows = movement.lines.map(({ productId, qty }, index) => {
    const product = products.get(productId);
    return {
      id: String(index),
      title: product?.name ?? t('vans.unknownProduct'),
      subtitle: product?.sku,
      value: formatQuantityChange(qty, product?.unit),
      valueColor: qty > 0 ? 'success' : 'text',
    } as const;
  });
  const hasList = rows.length > MAX_STATIC_ROW_COUNT;

  return (
    <Sheet
      title={t(`vans.movementKinds.${movement.kind}`)}
      subtitle={joinDetails(...listMovementDetails(movement))}
      onClose={onClose}
      hasList={hasList}
    >
      {hasList ? (
        <ItemList items={rows} renderItem={(row) => <RowContent {...row} />} />
      ) : (
        rows.map((row) => <RowContent key={row.id} {...row} />)
      )}
    </Sheet>
  );
}
