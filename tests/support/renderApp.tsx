import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { AppRoot } from '@/app/AppRoot';
import type { HeadlessClient } from '@/dev/headless/headlessClient';
import { createPreferencesStore } from '@/stores/preferences';

import { createHardwareFixture } from './hardware';

/** Renders the whole app on the session, storage and network of `client`, with mock adapters. */
export async function renderApp(client: HeadlessClient, adapters = {}) {
  const { dependencies, session, storage } = client;
  const platform = {
    getHardwareId: dependencies.getHardwareId,
    reportError: dependencies.reportError,
    getCurrentLocation: jest.fn(),
    printDocument: jest.fn(),
    sharePdf: jest.fn(),
    shareCsv: jest.fn(),
    pickFile: jest.fn(),
    openAppSettings: jest.fn(),
    ...createHardwareFixture().adapters,
    ...adapters,
  };
  render(
    <AppRoot
      services={{ dependencies, session, platform, preferences: createPreferencesStore(storage) }}
    />,
  );
  await waitForIdleSync(client);
  return { platform };
}

export async function waitForIdleSync({ session }: HeadlessClient) {
  await screen.findAllByRole('heading');
  await waitFor(() =>
    expect(session.store.getState().workspace?.sync.store.getState().isRunning).toBeFalsy(),
  );
}

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
