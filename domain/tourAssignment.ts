import { range } from 'es-toolkit';

import { addDaysToDate, countRangeDays, parseBusinessDate } from './dates';
import { LIMITS } from './limits';
import type { BusinessDate, Customer, DateRange, Tour } from './types';

const WEEK_DAY_COUNT = 7;

/** One tour on `date`, or with `isRepeated` one on each of `weekdays` from `date` to `endDate`. */
export interface TourSchedule {
  date: BusinessDate;
  isRepeated: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  weekdays: number[];
  endDate: BusinessDate | null;
}

function getWeekday(date: BusinessDate): number {
  return parseBusinessDate(date).getDay();
}

export function listTourDates({
  date,
  isRepeated,
  weekdays,
  endDate,
}: TourSchedule): BusinessDate[] {
  if (!isRepeated) return [date];
  if (endDate === null || !isDateInRange(endDate, getRepeatEndRange(date))) return [];
  return range(countRangeDays({ startDate: date, endDate }))
    .map((dayOffset) => addDaysToDate(date, dayOffset))
    .filter((candidateDate) => weekdays.includes(getWeekday(candidateDate)));
}

/** Returns the dates that a tour can be assigned to on `today`. */
export function getAssignableRange(today: BusinessDate): DateRange {
  return { startDate: today, endDate: addDaysToDate(today, LIMITS.tourLeadDays) };
}

/** Returns the dates on which a repeat that starts on `date` can end. */
export function getRepeatEndRange(date: BusinessDate): DateRange {
  return {
    startDate: date,
    endDate: addDaysToDate(date, LIMITS.tourRepeatWeeks * WEEK_DAY_COUNT - 1),
  };
}

/** The visits are copies, so a later change of the route or a customer does not change the tour. */
export function createPlannedTour(
  fields: Pick<Tour, 'id' | 'companyId' | 'routeId' | 'routeName' | 'delegateId' | 'date'>,
  customers: readonly Pick<Customer, 'id' | 'name'>[],
  createVisitId: () => string,
): Tour {
  return {
    ...fields,
    state: 'planned',
    startedAt: null,
    endedAt: null,
    salesTotal: 0,
    visits: customers.map((customer, index) => ({
      id: createVisitId(),
      customerId: customer.id,
      customerName: customer.name,
      order: index + 1,
      outcome: 'pending',
      skipReason: null,
      skipNote: null,
      at: null,
    })),
  };
}

export function isDateInRange(date: BusinessDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}
