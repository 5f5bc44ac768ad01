import type { ImportValues, ValidOutcome } from '@/domain/api/imports';
import { indexPosClassIds } from '@/domain/catalogue';
import { CustomerPlanner } from '@/domain/imports/customerPlanner';
import { ProductPlanner } from '@/domain/imports/productPlanner';
import { validateRow } from '@/domain/imports/rowErrors';
import type { PlannerContext } from '@/domain/imports/rowPlans';
import { newPosClassSchema } from '@/domain/schemas/imports';
import { normalizeUniqueValue } from '@/domain/uniqueValues';

import { downloadOpeningBalances } from './serverData';
import { processInChunks, type TaskOptions } from './tasks';
import type { ImportSetup } from './types';
import type { Workspace } from '../workspace';

interface PreviewPlan extends ValidOutcome {
  document: { id: string };
  missingPosClassName?: string;
}

/** Throws a `RowError` for an invalid row. */
export type PreviewPlanner = (values: ImportValues) => PreviewPlan;

/** Returns a planner that predicts from the replica what the server will do with each row. */
export function createReplicaPlanner(
  workspace: Workspace,
  { kind, mapping }: ImportSetup,
  defaults: ImportValues,
  task: TaskOptions,
): Promise<PreviewPlanner> {
  const { createId, getTime } = workspace.dependencies;
  const companyId = workspace.profile.store.getState().company.id;
  const context = { companyId, defaults, now: getTime(), createId };
  return kind === 'products'
    ? createProductPlanner(workspace, context, task)
    : createCustomerPlanner(workspace, context, mapping.openingBalance !== undefined, task);
}

async function createProductPlanner(
  { replica }: Workspace,
  context: PlannerContext<ImportValues>,
  task: TaskOptions,
): Promise<PreviewPlanner> {
  const planner = new ProductPlanner(context);
  const products = [...replica.store.getState().products.values()];
  await processInChunks(products, task, (product) => planner.addProduct(product));
  return (values) => planner.planRow(values);
}

async function createCustomerPlanner(
  workspace: Workspace,
  context: PlannerContext<ImportValues>,
  needsOpeningBalances: boolean,
  task: TaskOptions,
): Promise<PreviewPlanner> {
  const { customers, posClasses } = workspace.replica.store.getState();
  const posClassIdsByName = indexPosClassIds(posClasses.values());
  const missingNamesById = new Map<string, string>();

  /** Gives an unknown class a provisional id, so that the rest of its rows can be checked. */
  function addMissingPosClass(posClassName: string): string {
    validateRow(newPosClassSchema, { posClassName });
    const id = context.createId();
    posClassIdsByName.set(normalizeUniqueValue(posClassName), id);
    missingNamesById.set(id, posClassName);
    return id;
  }

  const planner = new CustomerPlanner({
    ...context,
    findPosClassId: (name) =>
      posClassIdsByName.get(normalizeUniqueValue(name)) ?? addMissingPosClass(name),
  });
  const openingBalances = needsOpeningBalances
    ? await downloadOpeningBalances(workspace, task.signal)
    : null;
  await processInChunks([...customers.values()], task, (customer) =>
    planner.addCustomer(customer, openingBalances?.get(customer.id)),
  );
  return (values) => {
    const plan = planner.planRow(values);
    return { ...plan, missingPosClassName: missingNamesById.get(plan.document.posClassId) };
  };
}
