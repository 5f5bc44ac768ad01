import { CHOSEN_PASSWORD } from '@/tests/support/organization';

import {
  addPerson,
  choosePassword,
  registerOwnDevice,
  signInNewAdmin,
  signOut,
  submitCompanySetup,
} from './support/adminSteps';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

/** Sets up a company on `phone`, registers it to a new delegate, and signs that delegate in. */
async function onboardDelegate(phone: Phone) {
  await signInNewAdmin(phone);
  await submitCompanySetup(phone);
  const { email, temporaryPassword } = await addPerson(phone, 'Delegate', 'Delegate 1');
  await registerOwnDevice(phone, 'Delegate 1');
  await signOut(phone);
  await phone.submitSignIn(email, temporaryPassword);
  await choosePassword(phone, temporaryPassword);
  await expect(phone.page.getByRole('tablist')).toBeVisible();
  return { email };
}

test('check 1: a new admin sets up the company and sees an empty People list', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await signInNewAdmin(phone);

  await submitCompanySetup(phone);

  await expect(phone.getText('Add your first supervisor')).toBeVisible();
});

test('check 2: a new delegate signs in on the registered device and has no tour', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  await onboardDelegate(phone);

  await expect(phone.getText('No tour assigned for today')).toBeVisible();
});

test('check 3: the same delegate is refused and signed out on an unregistered phone', async ({
  openPhone,
}) => {
  const { email } = await onboardDelegate(await openPhone());
  const otherPhone = await openPhone();

  await otherPhone.submitSignIn(email, CHOSEN_PASSWORD);

  await expect(otherPhone.getText('This device is not registered to your company')).toBeVisible();
  await otherPhone.restartApp();
  await expect(otherPhone.getButton('Sign in')).toBeVisible();
});
