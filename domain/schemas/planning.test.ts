import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { routeSchema, tourAssignmentSchema } from './planning';

function validateStops(customerIds: string[]) {
  return routeSchema.validate({ id: randomUUID(), name: 'North Market', customerIds });
}

function validateRepeat(fields: object) {
  return tourAssignmentSchema.validate({
    id: randomUUID(),
    routeId: 'route-1',
    delegateId: 'delegate-1',
    date: '2027-01-09',
    isRepeated: true,
    weekdays: [1],
    endDate: '2027-01-31',
    ...fields,
  });
}

describe('routeSchema', () => {
  it('accepts 300 stops', async () => {
    expect((await validateStops(range(300).map(String))).customerIds).toHaveLength(300);
  });

  it('names the limit for 301 stops', async () => {
    await expect(validateStops(range(301).map(String))).rejects.toThrow('validation.tooMany:300');
  });

  it('refuses a customer that occurs twice', async () => {
    await expect(validateStops(['a', 'a'])).rejects.toMatchObject({ type: 'unique' });
  });
});

describe('tourAssignmentSchema', () => {
  it('accepts a repeat of exactly 13 weeks', async () => {
    expect((await validateRepeat({ endDate: '2027-04-09' })).endDate).toBe('2027-04-09');
  });

  it.each([null, '2027-01-08', '2027-04-10', '2027-02-30'])(
    'refuses endDate=%s',
    async (endDate) => {
      await expect(validateRepeat({ endDate })).rejects.toMatchObject({ path: 'endDate' });
    },
  );

  it('refuses weekdays that do not occur before the end date', async () => {
    await expect(validateRepeat({ endDate: '2027-01-10' })).rejects.toMatchObject({
      path: 'weekdays',
    });
  });

  it.each([{ date: 'tomorrow' }, { weekdays: [7] }, { weekdays: null }, { weekdays: 1 }])(
    'throws a ValidationError for %j',
    async (fields) => {
      await expect(validateRepeat(fields)).rejects.toMatchObject({ name: 'ValidationError' });
    },
  );
});
