export const PRINTER_CONDITIONS = {
  ready: 'Ready',
  permissionUnrequested: 'Permission not requested yet',
  permissionDenied: 'Permission refused',
  permissionBlocked: 'Permission refused permanently',
  bluetoothOff: 'Bluetooth off, user turns it on',
  bluetoothDeclined: 'Bluetooth off, user declines',
  bluetoothUnsupported: 'No Bluetooth',
  notPaired: 'Nothing paired',
  printerOff: 'Printer off',
  connectionDrops: 'Connection drops halfway',
};

export const CAMERA_CONDITIONS = {
  ready: 'Ready',
  permissionUnrequested: PRINTER_CONDITIONS.permissionUnrequested,
  permissionDenied: PRINTER_CONDITIONS.permissionDenied,
  permissionBlocked: PRINTER_CONDITIONS.permissionBlocked,
  startFails: 'Does not start',
};

export interface HardwareState {
  printer: keyof typeof PRINTER_CONDITIONS;
  camera: keyof typeof CAMERA_CONDITIONS;
  /** The barcode in front of the camera. */
  visibleCode: string | null;
}

export const DEFAULT_HARDWARE_STATE: HardwareState = {
  printer: 'ready',
  camera: 'ready',
  visibleCode: null,
};

/** A zustand store satisfies this; the browser keeps the state in `localStorage` instead. */
export interface HardwareSettings {
  getState(): HardwareState;
  setState(changes: Partial<HardwareState>): void;
}
