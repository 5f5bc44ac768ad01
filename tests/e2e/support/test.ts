import { test as baseTest, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { Phone } from './phone';

/** Provides `openPhone`, and fails the test if the app logged an error or a warning on any phone. */
export const test = baseTest.extend<{ openPhone(hardwareId?: string): Promise<Phone> }>({
  openPhone: async ({ browser }, provideFixture) => {
    const phones: Phone[] = [];
    await provideFixture(async (hardwareId = randomUUID()) => {
      const phone = await Phone.open(browser, hardwareId);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(phones.flatMap((phone) => phone.loggedErrors)).toEqual([]);
  },
});

export { expect };
