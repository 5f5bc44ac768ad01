import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, rmSync, writeFileSync } from 'node:fs';

import firebaseConfig from '@/firebase.json';

import { getPort, type EmulatorAddress, type ServiceName } from './address';

const READY_MESSAGE = 'All emulators ready';

interface EmulatorOptions {
  /** Imported at the start if it exists, and exported at the stop. */
  dataDirectory?: string;
  /** Listens on every network interface instead of the loopback address. */
  isOpenToNetwork?: boolean;
}

/** Points the Admin SDK, the headless clients and the dev bundle at the emulators. */
export function exportEmulatorEnvironment(address: EmulatorAddress): void {
  Object.assign(process.env, {
    EXPO_PUBLIC_EMULATOR_ADDRESS: JSON.stringify(address),
    EXPO_NO_TELEMETRY: '1',
    GCLOUD_PROJECT: address.projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${getPort(address, 'auth')}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${getPort(address, 'firestore')}`,
    METADATA_SERVER_DETECTION: 'none',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  });
}

export async function areEmulatorsRunning(address: EmulatorAddress): Promise<boolean> {
  const response = await fetch(`http://127.0.0.1:${getPort(address, 'hub')}/emulators`).catch(
    () => null,
  );
  return response?.ok ?? false;
}

export function buildFunctions(): void {
  execSync('npm run --silent build:functions', { stdio: 'inherit' });
}

/** Starts Auth, Firestore and Functions, and resolves with a function that stops them. */
export async function startEmulators(
  address: EmulatorAddress,
  { dataDirectory, isOpenToNetwork }: EmulatorOptions = {},
): Promise<() => Promise<void>> {
  const configPath = writeEmulatorConfig(address, isOpenToNetwork ? '0.0.0.0' : '127.0.0.1');
  const commandArguments = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${address.projectId}`,
    `--config=${configPath}`,
  ];
  if (dataDirectory) commandArguments.push(`--export-on-exit=${dataDirectory}`);
  if (dataDirectory && existsSync(dataDirectory))
    commandArguments.push(`--import=${dataDirectory}`);

  // In its own process group it gets exactly one SIGINT; a second one would abort the export.
  const child = spawn('firebase', commandArguments, { detached: true });
  const exitPromise = once(child, 'exit').finally(() => rmSync(configPath, { force: true }));
  async function stopEmulators(): Promise<void> {
    if (!child.killed) child.kill('SIGINT');
    await exitPromise;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stopEmulators());

  const log = createWriteStream(`emulators.${address.portBase}.log`);
  let startupOutput = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk: Buffer) => {
        log.write(chunk);
        if (startupOutput.includes(READY_MESSAGE)) return;
        startupOutput += chunk.toString();
        if (startupOutput.includes(READY_MESSAGE)) resolve();
      });
    }
    exitPromise.then(
      () => reject(new Error(`The emulators exited during startup:\n${startupOutput}`)),
      (cause: unknown) =>
        reject(new Error('Cannot run "firebase": install the Firebase CLI', { cause })),
    );
  });
  return stopEmulators;
}

/** The CLI takes ports only from a configuration file, which must be in the project's root. */
function writeEmulatorConfig(address: EmulatorAddress, host: string): string {
  const getEndpoint = (serviceName: ServiceName): object => ({
    host,
    port: getPort(address, serviceName),
  });
  const emulators = {
    auth: getEndpoint('auth'),
    firestore: { ...getEndpoint('firestore'), websocketPort: getPort(address, 'websocket') },
    functions: getEndpoint('functions'),
    hub: getEndpoint('hub'),
    logging: getEndpoint('logging'),
    eventarc: getEndpoint('eventarc'),
    tasks: getEndpoint('tasks'),
    ui: { enabled: false },
  };
  const configPath = `firebase.${address.portBase}.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}
