import { checkCredit } from './credit';

const STANDARD_SALE = { balance: 0, total: 10350, creditPolicy: 'warn' } as const;

it.each([
  [0, 'warn'],
  [10349, 'warn'],
  [10350, 'allow'],
  [null, 'allow'],
])('case 10: a limit of %s gives "%s" for a sale of 103.50', (creditLimit, expectedResult) => {
  expect(checkCredit({ ...STANDARD_SALE, creditLimit }).result).toBe(expectedResult);
});

it('includes the balance in the excess', () => {
  expect(checkCredit({ ...STANDARD_SALE, balance: 5000, creditLimit: 12000 }).excess).toBe(3350);
});
