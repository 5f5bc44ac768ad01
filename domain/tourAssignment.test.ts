import { listTourDates } from './tourAssignment';

const MONDAY = 1;
const SATURDAY = 6;
const SCHEDULE = {
  date: '2027-01-09',
  isRepeated: true,
  weekdays: [SATURDAY],
  endDate: '2027-01-16',
};

describe('listTourDates', () => {
  it('ignores the weekdays and the end date without a repeat', () => {
    expect(listTourDates({ ...SCHEDULE, isRepeated: false })).toEqual(['2027-01-09']);
  });

  it('includes the start date and the end date', () => {
    expect(listTourDates(SCHEDULE)).toEqual(['2027-01-09', '2027-01-16']);
  });

  it('omits a start date that is on another weekday', () => {
    expect(listTourDates({ ...SCHEDULE, weekdays: [MONDAY] })).toEqual(['2027-01-11']);
  });

  it('returns no dates when the end date is before the start date', () => {
    expect(listTourDates({ ...SCHEDULE, endDate: '2027-01-02' })).toEqual([]);
  });
});
