import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, Notice } from '@/components/ui';
import {
  estimateRoute,
  getStopLocations,
  type RouteEstimate,
  type StopLocation,
} from '@/domain/routes/estimateRoute';
import { listRouteCustomerIds } from '@/domain/routes/stops';
import type { Route } from '@/domain/types';
import { useReplica } from '@/hooks/replica';
import { useRouteEstimateQuery } from '@/hooks/routes';
import { t } from '@/lib/i18n';
import { spacing } from '@/theme';

import { EstimateSummary } from './EstimateSummary';
import { formatDistance } from './routeText';
import { useShortestOrder } from './useShortestOrder';

interface EstimateCardProps {
  savedRoute: Route | undefined;
  customerIds: string[];
  onReorder(customerIds: string[]): void;
}

export function EstimateCard({
  savedRoute,
  customerIds,
  onReorder,
}: EstimateCardProps): ReactElement {
  const customersById = useReplica((replica) => replica.customers);
  const stops = getStopLocations(customerIds, customersById);
  const estimateQuery = useRouteEstimateQuery(customerIds);
  const { reordering, ...reorderAction } = useShortestOrder(stops, onReorder);
  const hasSavedStops = savedRoute && isEqual(listRouteCustomerIds(savedRoute), customerIds);
  const savedEstimate = hasSavedStops ? getSavedEstimate(savedRoute, stops) : undefined;

  return (
    <Card style={styles.card}>
      <EstimateSummary
        estimate={estimateQuery.data ?? savedEstimate}
        hasFailed={estimateQuery.isError}
      />
      <ButtonRow>
        <Button
          variant="tinted"
          icon="compass"
          label={t('routes.estimate.action')}
          onPress={() => void estimateQuery.refetch()}
          isLoading={estimateQuery.isFetching}
        />
        <Button
          variant="tinted"
          icon="zap"
          label={t('routes.shortestOrder.action')}
          onPress={reorderAction.run}
          isLoading={reorderAction.isRunning}
        />
      </ButtonRow>
      {reordering && (
        <ReorderingNotice
          savedDistanceM={reordering.savedDistanceM}
          onUndo={() => onReorder(reordering.previousIds)}
        />
      )}
    </Card>
  );
}

function ReorderingNotice({
  savedDistanceM,
  onUndo,
}: {
  savedDistanceM: number;
  onUndo(): void;
}): ReactElement {
  const result = savedDistanceM > 0 ? 'saved' : 'sameDistance';
  return (
    <Notice
      tone={savedDistanceM > 0 ? 'success' : 'info'}
      title={t(`routes.shortestOrder.${result}`, { distance: formatDistance(savedDistanceM) })}
      message={t(`routes.shortestOrder.${result}Hint`)}
      trailing={<Button variant="text" label={t('routes.shortestOrder.undo')} onPress={onUndo} />}
    />
  );
}

/** Returns `undefined` when `route` has no estimate, or coordinates have changed since its save. */
function getSavedEstimate(route: Route, stops: StopLocation[]): RouteEstimate | undefined {
  const estimate = estimateRoute(stops);
  return estimate.distanceM === route.distanceM ? estimate : undefined;
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
