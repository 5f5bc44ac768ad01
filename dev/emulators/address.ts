/** Where one emulator suite listens. Each service has a fixed offset from `portBase`. */
export interface EmulatorAddress {
  projectId: string;
  host: string;
  portBase: number;
}

const SERVICE_NAMES = [
  'preview',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
] as const;

export type ServiceName = (typeof SERVICE_NAMES)[number];

export function getPort({ portBase }: EmulatorAddress, serviceName: ServiceName): number {
  return portBase + SERVICE_NAMES.indexOf(serviceName);
}

/** Reads the address that `startEmulators` exported, in Node and in the dev bundle. */
export function readEmulatorAddress(): EmulatorAddress {
  const json = process.env.EXPO_PUBLIC_EMULATOR_ADDRESS;
  if (!json)
    throw new Error('EXPO_PUBLIC_EMULATOR_ADDRESS is not set: run this through an npm script');
  return JSON.parse(json) as EmulatorAddress;
}
