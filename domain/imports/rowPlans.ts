import type { ImportFieldName, InvalidOutcome, RowOutcome, ValidOutcome } from '../api/imports';
import type { EpochMs } from '../types';

/** What one valid row does. The preview plans against the replica, and the server against Firestore. */
export interface RowPlan<Document> extends ValidOutcome {
  /** `undefined` when the row matches no document. */
  storedDocument: Document | undefined;
  document: Document;
}

export interface PlannerContext<Values> {
  companyId: string;
  defaults: Values;
  now: EpochMs;
  createId(): string;
}

export function listChangedFields<Fields extends object>(
  storedFields: NoInfer<Fields>,
  fields: Fields,
): (keyof Fields)[] {
  const names = Object.keys(fields) as (keyof Fields)[];
  return names.filter((name) => fields[name] !== storedFields[name]);
}

export function createUpdateOutcome(changedFields: ImportFieldName[]): ValidOutcome {
  return { status: changedFields.length > 0 ? 'changed' : 'unchanged', changedFields };
}

export function requiresWrite<Plan extends ValidOutcome>(
  plan: Plan | InvalidOutcome,
): plan is Plan {
  return plan.status === 'new' || plan.status === 'changed';
}

/** Returns the outcome of a plan without its documents. */
export function toRowOutcome(plan: RowOutcome): RowOutcome {
  if (plan.status === 'invalid') return plan;
  return { status: plan.status, changedFields: plan.changedFields };
}
