import type { ComponentType } from 'react';

/** After `blocked` the system shows no further prompt; only its settings can grant the permission. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  hasPermission(): Promise<boolean>;
  /** Prompts only if the permission is neither granted nor blocked. */
  requestPermission(): Promise<PermissionResult>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that contains a barcode. */
  onDetect(code: string): void;
  onStartFailure(): void;
}

export interface CameraAdapter extends PermissionAdapter {
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PairedDevice {
  address: string;
  name: string;
}

export interface PrinterConnection {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Waits until the written bytes have been sent. Rejects if the connection was lost meanwhile. */
  flush(): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

export type RadioState = 'on' | 'off' | 'unsupported';

/** Every method of its own, except `getRadioState` and `openSettings`, requires the permission. */
export interface BluetoothAdapter extends PermissionAdapter {
  getRadioState(): Promise<RadioState>;
  /** Prompts only if Bluetooth is off. Resolves to whether it is on afterwards. */
  requestRadio(): Promise<boolean>;
  openSettings(): Promise<void>;
  listPairedDevices(): Promise<PairedDevice[]>;
  openConnection(address: string): Promise<PrinterConnection>;
}

/** All lengths in a raster are printer dots. */
export interface RasterText {
  text: string;
  fontSize: number;
  isBold: boolean;
  alignment: 'start' | 'center' | 'end';
  /** The text wraps at this width. */
  width: number;
}

export interface RasterBounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type RasterShape = RasterBounds & ({ kind: 'rule' } | ({ kind: 'text' } & RasterText));

export interface Rasterizer {
  /** `width` is that of the longest line, and `baseline` is the first line's distance from the top. */
  measureText(text: RasterText): { width: number; height: number; baseline: number };
  /** Draws `shapes` in black on white, and returns the RGBA pixels within `bounds`. */
  renderPixels(shapes: RasterShape[], bounds: RasterBounds): Uint8Array;
}

export interface ReceiptPrinterAdapter {
  bluetooth: BluetoothAdapter;
  loadRasterizer(): Promise<Rasterizer>;
}
