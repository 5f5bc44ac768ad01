import { createStore } from 'zustand/vanilla';

import { createSimulatedCamera } from '@/dev/hardware/simulatedCamera';
import { createSimulatedPrinter } from '@/dev/hardware/simulatedPrinter';
import { DEFAULT_HARDWARE_STATE, type HardwareState } from '@/dev/hardware/simulatedSettings';

import { createRecordingRasterizer } from './receipts';

/** A simulated camera and printer for screen tests. */
export function createHardwareFixture(state: Partial<HardwareState> = {}) {
  const settings = createStore(() => ({ ...DEFAULT_HARDWARE_STATE, ...state }));
  const { bluetooth, paper } = createSimulatedPrinter(settings);
  const { loadRasterizer, printedTexts } = createRecordingRasterizer();
  const adapters = {
    camera: createSimulatedCamera(settings),
    receiptPrinter: { bluetooth, loadRasterizer },
  };
  return { settings, paper, printedTexts, adapters };
}
