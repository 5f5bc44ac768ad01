import { delay, isEqual } from 'es-toolkit';
import { useState } from 'react';

import { showToast } from '@/components/ui';
import { estimateRoute, type StopLocation } from '@/domain/routes/estimateRoute';
import { optimizeStopOrder } from '@/domain/routes/optimizeStopOrder';
import { useAction, type Action } from '@/hooks/useAction';
import { t } from '@/lib/i18n';

/** The search blocks the JavaScript thread, so the button's spinner has to render before it. */
const SPINNER_RENDER_DELAY_MS = 50;

interface Reordering {
  previousIds: string[];
  newIds: string[];
  savedDistanceM: number;
}

interface ShortestOrder extends Action<void> {
  /** The last result, until the stops change again. */
  reordering: Reordering | null;
}

export function useShortestOrder(
  stops: StopLocation[],
  onReorder: (customerIds: string[]) => void,
): ShortestOrder {
  const [reordering, setReordering] = useState<Reordering | null>(null);
  const currentIds = stops.map((stop) => stop.customerId);

  const action = useAction(async () => {
    await delay(SPINNER_RENDER_DELAY_MS);
    const newStops = optimizeStopOrder(stops);
    const newIds = newStops.map((stop) => stop.customerId);
    if (isEqual(newIds, currentIds)) {
      showToast({ tone: 'info', title: t('routes.shortestOrder.unchanged') });
      return;
    }
    const savedDistanceM = estimateRoute(stops).distanceM - estimateRoute(newStops).distanceM;
    setReordering({ previousIds: currentIds, newIds, savedDistanceM });
    onReorder(newIds);
  });

  return { ...action, reordering: isEqual(reordering?.newIds, currentIds) ? reordering : null };
}
