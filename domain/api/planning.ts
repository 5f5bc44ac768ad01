export type PlanningErrorCode = never;
export type PlanningCallables = object;
