import { delay } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothAdapter, PrinterConnection, RadioState } from '@/platform/hardwareTypes';

import { decodeEscPos, type PaperStrip } from './decodeEscPos';
import { createSimulatedPermission } from './simulatedPermission';
import type { HardwareSettings } from './simulatedSettings';

export const BELT_PRINTER = { address: '02:00:00:00:00:58', name: 'Belt printer' };
const DEPOT_PRINTER = { address: '02:00:00:00:00:80', name: 'Depot printer' };
/** About half of a one-line invoice. */
export const STRIP_COUNT_BEFORE_DROP = 5;

/** The output of the latest connection. */
export type PaperStore = StoreApi<{ strips: PaperStrip[] }>;

export function createSimulatedPrinter(settings: HardwareSettings): {
  bluetooth: BluetoothAdapter;
  paper: PaperStore;
} {
  const paper: PaperStore = createStore(() => ({ strips: [] as PaperStrip[] }));
  const bluetooth: BluetoothAdapter = {
    ...createSimulatedPermission(settings, 'printer'),
    getRadioState: async () => getRadioState(settings),
    async requestRadio() {
      if (settings.getState().printer === 'bluetoothOff') settings.setState({ printer: 'ready' });
      return getRadioState(settings) === 'on';
    },
    openSettings: async () => console.info('Simulated: the Bluetooth settings open'),
    listPairedDevices: async () =>
      settings.getState().printer === 'notPaired' ? [] : [BELT_PRINTER, DEPOT_PRINTER],
    openConnection: async () => openConnection(settings, paper),
  };
  return { bluetooth, paper };
}

function getRadioState(settings: HardwareSettings): RadioState {
  const { printer } = settings.getState();
  if (printer === 'bluetoothUnsupported') return 'unsupported';
  return printer === 'bluetoothOff' || printer === 'bluetoothDeclined' ? 'off' : 'on';
}

function openConnection(settings: HardwareSettings, paper: PaperStore): PrinterConnection {
  if (settings.getState().printer === 'printerOff') throw new Error('Simulated connect failure');
  paper.setState({ strips: [] });
  return {
    async writeBytes(bytes) {
      // Yields to the event loop as a native call does, so that progress renders.
      await delay(0);
      const { strips } = paper.getState();
      const isDropping = settings.getState().printer === 'connectionDrops';
      if (isDropping && strips.length >= STRIP_COUNT_BEFORE_DROP)
        throw new Error(`Simulated write failure: stripCount=${strips.length}`);
      paper.setState({ strips: [...strips, ...decodeEscPos(bytes)] });
    },
    flush: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
