import type { BusinessDate } from '@/domain/types';

import type { ScreenMap, TabDefinition } from './types';
import { ReviewScreen } from '../supervisor/review/ReviewScreen';
import { RouteEditorScreen } from '../supervisor/routes/RouteEditorScreen';
import { RoutesScreen } from '../supervisor/routes/RoutesScreen';
import { TourAssignScreen } from '../supervisor/tours/TourAssignScreen';
import { TourDetailScreen } from '../supervisor/tours/TourDetailScreen';
import { ToursScreen } from '../supervisor/tours/ToursScreen';

export type PlanningParams = {
  /** Without `routeId` it creates a route. */
  RouteEditor: { routeId?: string };
  /** Each parameter preselects its field. */
  TourAssign: { routeId?: string; delegateId?: string; date?: BusinessDate };
  TourDetail: { tourId: string };
  Review: undefined;
};

export const PLANNING_SCREENS: ScreenMap<PlanningParams> = {
  RouteEditor: RouteEditorScreen,
  TourAssign: TourAssignScreen,
  TourDetail: TourDetailScreen,
  Review: ReviewScreen,
};

export const PLANNING_TABS: TabDefinition[] = [
  { name: 'Routes', icon: 'map', component: RoutesScreen },
  { name: 'Tours', icon: 'truck', component: ToursScreen },
];
