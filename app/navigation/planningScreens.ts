import type { ScreenMap, TabDefinition } from './types';

export type PlanningParams = Record<never, never>;
export const PLANNING_SCREENS: ScreenMap<PlanningParams> = {};
export const PLANNING_TABS: TabDefinition[] = [];
