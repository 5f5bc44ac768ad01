import { object, type ObjectSchema } from 'yup';

import { businessDateSchema, idSchema } from './fields';
import { createMessage } from './messages';
import type { ReportScope } from '../api/reports';
import type { DateRange } from '../types';

export const dateRangeSchema: ObjectSchema<DateRange> = object({
  startDate: businessDateSchema,
  endDate: businessDateSchema.test({
    name: 'notBeforeStartDate',
    message: createMessage('date'),
    test: (endDate, { parent }) => endDate >= (parent as DateRange).startDate,
  }),
});

export const reportScopeSchema: ObjectSchema<ReportScope> = dateRangeSchema.shape({
  delegateId: idSchema.nullable(),
});
