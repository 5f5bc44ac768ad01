import { pickFile } from './filePicker';
import type { ErrorReporter, PlatformAdapters } from '../types';
import { printDocument, shareCsv, sharePdf } from './documents';
import { getHardwareId } from './hardwareId';
import { getCurrentLocation } from './location';

export function createNativeAdapters(reportError: ErrorReporter): PlatformAdapters {
  return {
    getHardwareId,
    reportError,
    getCurrentLocation,
    printDocument,
    sharePdf,
    shareCsv,
    pickFile,
  };
}
