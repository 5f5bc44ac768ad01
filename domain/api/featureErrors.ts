import type { CatalogueErrorCode } from './catalogue';
import type { ImportErrorCode } from './imports';
import type { OrganizationErrorCode } from './organization';
import type { PlanningErrorCode } from './planning';
import type { ReportErrorCode } from './reports';

export type FeatureErrorCode =
  | CatalogueErrorCode
  | ImportErrorCode
  | OrganizationErrorCode
  | PlanningErrorCode
  | ReportErrorCode;
