import { defineConfig } from '@playwright/test';
import which from 'which';

import { getPort, readEmulatorAddress } from './dev/emulators/address';

const port = getPort(readEmulatorAddress(), 'preview');

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 600_000 },
    { name: 'bench', testDir: 'tests/bench', timeout: 600_000 },
  ],
  webServer: {
    command: `npm run build:preview && sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`,
    port,
    timeout: 600_000,
  },
});
