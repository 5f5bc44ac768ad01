import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { exceedsStock } from '@/domain/stockItems';
import { describeAvailability } from '@/lib/vanText';

interface AvailabilityTextProps {
  stockQty: number;
  /** The quantity that is about to leave the van. More than `stockQty` is shown as a warning. */
  outgoingQty: number;
}

export function AvailabilityText({ stockQty, outgoingQty }: AvailabilityTextProps): ReactElement {
  const defaultColor = stockQty > 0 ? 'info' : 'textMuted';
  return (
    <Text variant="caption" color={exceedsStock(outgoingQty, stockQty) ? 'warning' : defaultColor}>
      {describeAvailability(stockQty, outgoingQty)}
    </Text>
  );
}
