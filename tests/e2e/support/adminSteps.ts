import {
  CHOSEN_PASSWORD,
  createGrantedAccount,
  createUniqueEmail,
  TEMPORARY_PASSWORD_PATTERN,
} from '@/tests/support/organization';

import type { Phone } from './phone';
import { expect } from './test';

/** Signs in with an account that has only a setup grant, and ends on Company setup. */
export async function signInNewAdmin(phone: Phone) {
  await phone.submitSignIn((await createGrantedAccount()).email);
  await expect(phone.getText('Company setup')).toBeVisible();
}

export async function submitCompanySetup(phone: Phone) {
  await phone.fillField('Company name', 'Coastal Drinks');
  await phone.fillField('Currency code', 'SAR');
  await phone.fillField('Tax rate', '15');
  await phone.tapButton('Create company');
}

/** From People: adds a person, and returns their credentials. */
export async function addPerson(phone: Phone, role: 'Supervisor' | 'Delegate', name: string) {
  const email = createUniqueEmail();
  await phone.tapButton('Add person');
  await phone.fillField('Name', name);
  await phone.fillField('E-mail', email);
  await phone.chooseOption(role);
  await phone.tapButton('Save');
  const temporaryPassword = await phone.getText(TEMPORARY_PASSWORD_PATTERN).innerText();
  await phone.tapButton('Done');
  return { email, temporaryPassword };
}

/** From any tab of a company without devices: registers the admin's own phone. */
export async function registerOwnDevice(phone: Phone, delegateName: string) {
  await phone.openTab('Devices');
  await phone.tapButton('Register this device');
  await phone.tapButton('Delegate: No delegate');
  await phone.chooseOption(new RegExp(`^${delegateName}`));
  await phone.tapButton('Save');
  await expect(phone.getButton(/VAN01/)).toBeVisible();
}

export async function choosePassword(phone: Phone, temporaryPassword: string) {
  await phone.fillField('Temporary password', temporaryPassword);
  await phone.fillField('New password', CHOSEN_PASSWORD);
  await phone.fillField('Repeat new password', CHOSEN_PASSWORD);
  await phone.tapButton('Set password');
}

export async function signOut(phone: Phone) {
  await phone.tapButton('Account');
  await phone.tapButton('Sign out');
  await phone.overlay.getByRole('button', { name: 'Sign out' }).click();
}
