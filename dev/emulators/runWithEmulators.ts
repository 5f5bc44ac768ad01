/**
 * Runs a command against the test emulators, starting them unless they are already running.
 * Without a command, it keeps them running until Ctrl-C.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import type { EmulatorAddress } from './address';
import {
  areEmulatorsRunning,
  buildFunctions,
  exportEmulatorEnvironment,
  startEmulators,
} from './startEmulators';

const DEFAULT_PORT_BASE = 9500;

async function main(): Promise<void> {
  const address: EmulatorAddress = {
    projectId: 'demo-vanledger-test',
    host: '127.0.0.1',
    portBase: Number(process.env.TEST_PORT_BASE ?? DEFAULT_PORT_BASE),
  };
  exportEmulatorEnvironment(address);
  buildFunctions();
  const stopEmulators = (await areEmulatorsRunning(address)) ? null : await startEmulators(address);

  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) {
    console.log(`The test emulators are running: portBase=${address.portBase}`);
    return;
  }
  try {
    const [exitCode] = (await once(
      spawn(command, commandArguments, { stdio: 'inherit' }),
      'exit',
    )) as [number | null];
    process.exitCode = exitCode ?? 1;
  } finally {
    await stopEmulators?.();
  }
}

void main();
