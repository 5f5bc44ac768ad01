import { object, type ObjectSchema } from 'yup';

import { businessDateSchema, idSchema } from './fields';
import { createMessage } from './messages';
import type { ReportScope } from '../api/reports';

export const reportScopeSchema: ObjectSchema<ReportScope> = object({
  startDate: businessDateSchema,
  endDate: businessDateSchema.test({
    name: 'notBeforeStartDate',
    message: createMessage('date'),
    test: (endDate, { parent }) => endDate >= (parent as ReportScope).startDate,
  }),
  delegateId: idSchema.nullable(),
});
