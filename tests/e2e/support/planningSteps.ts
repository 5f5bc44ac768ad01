import type { CompanyFixture } from '@/tests/support/company';

import type { Phone } from './phone';

export async function openSupervisorPhone(
  openPhone: () => Promise<Phone>,
  { supervisor }: Pick<CompanyFixture, 'supervisor'>,
) {
  const phone = await openPhone();
  await phone.signIn(supervisor.email);
  return phone;
}

export async function selectCheckboxes({ page }: Phone, names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

/** From Routes: fills the editor of a new route, and does not save it. */
export async function draftRoute(phone: Phone, name: string, customerNames: string[]) {
  await phone.tapButton('Add route');
  await phone.fillField('Route name', name);
  await phone.tapButton('Add customers');
  await selectCheckboxes(phone, customerNames);
  await phone.tapButton(/^Add \d+ customers?$/);
}

/** Picks `date` in the open calendar. */
export async function pickDate(phone: Phone, date: string) {
  const [year, month, day] = date.split('-').map(Number);
  await phone.page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
  await phone.tapButton('Apply');
}
