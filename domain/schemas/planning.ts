import { array, boolean, number, object, type ObjectSchema } from 'yup';

import { businessDateSchema, idSchema, nameSchema, uuidSchema } from './fields';
import { createMessage } from './messages';
import type { RouteInput, TourAssignment } from '../api/planning';
import { LIMITS } from '../limits';
import {
  getRepeatEndRange,
  isDateInRange,
  listTourDates,
  type TourSchedule,
} from '../tourAssignment';

const customerIdsSchema = array(idSchema)
  .required()
  .min(1, 'routes.validation.noStops')
  .max(LIMITS.routeStopCount, createMessage('tooMany', LIMITS.routeStopCount))
  .test({ name: 'unique', skipAbsent: true, test: (ids) => new Set(ids).size === ids.length });

export const routeSchema: ObjectSchema<RouteInput> = object({
  id: uuidSchema,
  name: nameSchema,
  customerIds: customerIdsSchema,
});

export const routeEstimateRequestSchema = object({ customerIds: customerIdsSchema });

export const tourAssignmentSchema: ObjectSchema<TourAssignment> = object({
  id: uuidSchema,
  routeId: idSchema,
  delegateId: idSchema,
  date: businessDateSchema,
  isRepeated: boolean().required(),
  endDate: businessDateSchema.nullable().test({
    name: 'repeatEnd',
    message: `tourAssign.validation.endDate:${LIMITS.tourRepeatWeeks}`,
    test: (_endDate, { parent }) => !parent.isRepeated || hasValidRepeatRange(parent),
  }),
  weekdays: array(number().required().integer().min(0).max(6))
    .required()
    .max(7)
    .test({
      name: 'hasTourDate',
      message: 'tourAssign.validation.noDates',
      skipAbsent: true,
      // An invalid range is reported on `endDate` only.
      test: (_weekdays, { parent }) =>
        !hasValidRepeatRange(parent) || listTourDates(parent).length > 0,
    }),
});

/** yup runs a field's tests even when a sibling field is invalid, so both dates are checked first. */
function hasValidRepeatRange({ date, endDate }: TourSchedule): boolean {
  return (
    businessDateSchema.isValidSync(date) &&
    businessDateSchema.isValidSync(endDate) &&
    isDateInRange(endDate, getRepeatEndRange(date))
  );
}
