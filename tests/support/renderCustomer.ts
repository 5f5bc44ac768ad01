import type { HeadlessClient } from '@/dev/headless/headlessClient';

import { pressButton, pressControl, renderApp } from './renderApp';

/** Renders the app, and opens Palm Grocery: Visit for a delegate, the detail screen for the office. */
export async function renderCustomer(client: HeadlessClient) {
  const app = await renderApp(client);
  await pressControl('tab', 'Customers');
  await pressButton(/Palm Grocery/);
  return app;
}
