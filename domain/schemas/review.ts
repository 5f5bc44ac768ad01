import { object, type ObjectSchema } from 'yup';

import { createChoiceSchema, idSchema, reasonSchema } from './fields';
import type { RejectionDecision } from '../api/review';

export const rejectionDecisionSchema: ObjectSchema<RejectionDecision> = object({
  rejectionId: idSchema,
  decision: createChoiceSchema(['accepted', 'dismissed']),
  note: reasonSchema,
});
