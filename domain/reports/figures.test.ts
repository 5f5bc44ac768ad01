import { calculateFigures, sumCustomerDebt } from './figures';
import { createSummary } from '../summaries';

it('reports negative outstanding when more is collected than sold', () => {
  const { totals } = createSummary({ sales: 100, collected: 250 });

  expect(calculateFigures(totals).outstanding).toBe(-150);
});

it('omits credit balances from the total customer debt', () => {
  expect(sumCustomerDebt([{ balance: 500 }, { balance: -200 }, { balance: 30 }])).toBe(530);
});
