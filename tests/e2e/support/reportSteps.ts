import type { User } from '@/domain/types';

import type { Phone } from './phone';
import { expect } from './test';

/** Signs `supervisor` in on a new phone, and ends on the period report of the last 7 days. */
export async function openReportsPhone(openPhone: () => Promise<Phone>, supervisor: User) {
  const phone = await openPhone();
  await phone.signIn(supervisor.email);
  await phone.openTab('Reports');
  await waitForReport(phone);
  return phone;
}

export async function waitForReport(phone: Phone) {
  await expect(phone.getText('Top 10 products')).toBeVisible();
}
