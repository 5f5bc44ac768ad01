import type { CatalogueCallables } from './catalogue';
import type { ImportCallables } from './imports';
import type { OfficePostingCallables } from './officePosting';
import type { OrganizationCallables } from './organization';
import type { PlanningCallables } from './planning';
import type { ReportCallables } from './reports';
import type { ReviewCallables } from './review';
import type { SessionCallables } from './session';
import type { StatementCallables } from './statements';

/** The request and response of each callable function, shared by the app and the server. */
type Callables = CatalogueCallables &
  ImportCallables &
  OfficePostingCallables &
  OrganizationCallables &
  PlanningCallables &
  ReportCallables &
  ReviewCallables &
  SessionCallables &
  StatementCallables;

export type CallableName = keyof Callables;
export type CallableInput<Name extends CallableName> = Callables[Name]['request'];
export type CallableOutput<Name extends CallableName> = Callables[Name]['response'];
