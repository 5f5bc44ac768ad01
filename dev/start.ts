/** `npm run dev`: starts the emulators, seeds them and serves the dev entry until Ctrl-C. */
import { lanNetwork } from 'lan-network';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { getPort, type EmulatorAddress } from './emulators/address';
import {
  buildFunctions,
  exportEmulatorEnvironment,
  startEmulators,
} from './emulators/startEmulators';
import { DEV_HARDWARE_ID, DEV_LOGINS, DEV_PASSWORD } from './logins';

const DATA_DIRECTORY = 'dev/.emulator-data';

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    port: { type: 'string', default: '9400' },
    'device-id': { type: 'string', default: DEV_HARDWARE_ID },
  },
});

async function main(): Promise<void> {
  const host = options.phone ? (await lanNetwork()).address : '127.0.0.1';
  const address: EmulatorAddress = {
    projectId: 'demo-vanledger',
    host,
    portBase: Number(options.port),
  };
  exportEmulatorEnvironment(address);

  console.log('Starting the emulators…');
  buildFunctions();
  const stopEmulators = await startEmulators(address, {
    dataDirectory: DATA_DIRECTORY,
    isOpenToNetwork: options.phone,
  });
  try {
    await runCommand('tsx', ['seed/index.ts']);
    printInstructions(address);
    await runCommand('expo', [
      'start',
      `--port=${getPort(address, 'preview')}`,
      options.phone ? '--lan' : '--localhost',
    ]);
  } finally {
    console.log('Saving the data and stopping the emulators…');
    await stopEmulators();
  }
}

/** Runs `command` in `dev/` until it exits or this process is told to stop. */
async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_DEV_HARDWARE_ID: options['device-id'],
  };
  const child = spawn(command, commandArguments, {
    cwd: 'dev',
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill());
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  if (exitCode !== 0 && !child.killed)
    throw new Error(`Command failed: command=${command}, exitCode=${exitCode}`);
  if (child.killed) throw new InterruptError();
}

class InterruptError extends Error {}

function printInstructions(address: EmulatorAddress): void {
  const port = getPort(address, 'preview');
  console.log(`
  Browser preview  http://localhost:${port}
  Phone (Expo Go)  ${options.phone ? `exp://${address.host}:${port}` : 'restart with: npm run dev -- --phone'}

  Delegate         ${DEV_LOGINS.delegate}
  Supervisor       ${DEV_LOGINS.supervisor}
  Admin            ${DEV_LOGINS.admin}
  New company      ${DEV_LOGINS.newAdmin}
  Password         ${DEV_PASSWORD}

  Ctrl-C saves the data to ${DATA_DIRECTORY} and stops everything.
`);
}

main().catch((error: unknown) => {
  if (error instanceof InterruptError) return;
  console.error(error);
  process.exitCode = 1;
});
