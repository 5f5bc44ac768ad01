import { once } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';

import type {
  CsvFile,
  HtmlDocument,
  LocationResult,
  PickedFile,
  PlatformAdapters,
} from '@/platform/types';

import { loadBrowserRasterizer } from './loadBrowserRasterizer';
import { hardwareSettings, readHardwareId } from './simulatedDevice';
import { createSimulatedCamera } from '../hardware/simulatedCamera';
import { createSimulatedPrinter } from '../hardware/simulatedPrinter';
import { reportToConsole } from '../reportToConsole';

export const simulatedPrinter = createSimulatedPrinter(hardwareSettings);

/** A browser cannot make a PDF or open a share sheet, so shared files are downloaded instead. */
export const browserAdapters: PlatformAdapters = {
  getHardwareId: () => Promise.resolve(readHardwareId()),
  reportError: reportToConsole,
  getCurrentLocation,
  printDocument,
  sharePdf: ({ fileName, html }: HtmlDocument) => downloadFile(`${fileName}.html`, html),
  shareCsv: ({ fileName, content }: CsvFile) => downloadFile(`${fileName}.csv`, content),
  pickFile,
  openAppSettings: async () => console.info('Simulated: the app settings open'),
  camera: createSimulatedCamera(hardwareSettings),
  receiptPrinter: {
    bluetooth: simulatedPrinter.bluetooth,
    loadRasterizer: once(loadBrowserRasterizer),
  },
};

async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function getCurrentLocation(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
    );
  });
}

function printDocument({ html }: HtmlDocument): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    });
    document.body.append(frame);
  });
}

function downloadFile(fileName: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}
