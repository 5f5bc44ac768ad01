import { object, type ObjectSchema } from 'yup';

import { countSchema, reasonSchema } from './fields';
import { addQuantities } from '../money';
import type { LineReturn } from '../returnSelection';

export const returnInputSchema = object({ reason: reasonSchema });

/** An empty field is 0. */
const returnedQtySchema = countSchema.transform((qty: unknown) => qty ?? 0);

/** The two quantities of one line, which together cannot exceed `returnableQty`. */
export function createLineReturnSchema(returnableQty: number): ObjectSchema<LineReturn> {
  const message = `returns.validation.tooMany:${returnableQty}`;
  return object({
    sellable: returnedQtySchema.max(returnableQty, message),
    damaged: returnedQtySchema.when('sellable', ([sellable]: number[], schema) =>
      // An invalid `sellable` has its own error.
      sellable !== undefined && sellable <= returnableQty
        ? schema.max(addQuantities(returnableQty, -sellable), message)
        : schema,
    ),
  });
}
