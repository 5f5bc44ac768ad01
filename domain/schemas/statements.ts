import type { ObjectSchema } from 'yup';

import { idSchema } from './fields';
import { dateRangeSchema } from './reports';
import type { StatementRequest } from '../api/statements';

export const statementRequestSchema: ObjectSchema<StatementRequest> = dateRangeSchema.shape({
  customerId: idSchema,
});
