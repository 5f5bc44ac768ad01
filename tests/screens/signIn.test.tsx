import { screen } from '@testing-library/react-native';

import { HeadlessClient } from '@/dev/headless/headlessClient';
import { DEV_PASSWORD } from '@/dev/logins';
import { createCompanyFixture, createHandheldFixture } from '@/tests/support/company';
import { fillField, pressButton, renderApp } from '@/tests/support/renderApp';

async function submitSignIn(email, password) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('shows a field error for a malformed e-mail address', async () => {
  await renderApp(new HeadlessClient());

  await submitSignIn('delegate', DEV_PASSWORD);

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

it('shows an inline error for a wrong password', async () => {
  const { delegate } = await createCompanyFixture();
  await renderApp(new HeadlessClient());

  await submitSignIn(delegate.email, 'wrong password');

  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
});

it('shows "Cannot connect" without a network', async () => {
  const client = new HeadlessClient();
  client.isOffline = true;
  await renderApp(client);

  await submitSignIn('delegate@example.com', DEV_PASSWORD);

  expect(await screen.findByText('Cannot connect')).toBeOnTheScreen();
});

it('confirms a password reset without revealing that the address is unknown', async () => {
  await renderApp(new HeadlessClient());

  await pressButton('Forgot password?');
  await fillField('E-mail', 'unknown@example.com');
  await pressButton('Send link');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

it('shows how many changes on the device are unsent', async () => {
  const { handheld, standardSale } = await createHandheldFixture();
  await handheld.issueInvoice(standardSale);
  await handheld.session.signOut();

  await renderApp(handheld);

  expect(await screen.findByText('1 unsent change is on this device')).toBeOnTheScreen();
});
