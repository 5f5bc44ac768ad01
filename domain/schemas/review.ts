import { object, type ObjectSchema } from 'yup';

import type { RejectionDecision } from '../api/review';
import { createChoiceSchema, idSchema, reasonSchema } from './fields';

export const rejectionDecisionSchema: ObjectSchema<RejectionDecision> = object({
  rejectionId: idSchema,
  decision: createChoiceSchema(['accepted', 'dismissed']),
  note: reasonSchema,
});
