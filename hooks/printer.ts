import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { BluetoothAdapter, PairedDevice, RadioState } from '@/platform/hardwareTypes';
import { PrinterError, type PrinterFailure } from '@/services/printing/thermal/PrinterError';
import type { PrintJob } from '@/services/printing/thermal/sendReceipt';

import { useServices } from './services';
import { useAction, type Action } from './useAction';

export type PrintFailure = PrinterFailure | 'unexpected';

interface PrintAction extends Action<void> {
  hasPrinter: boolean;
  /** From 0 to 1. */
  progress: number;
  failure: PrintFailure | null;
  clearFailure(): void;
}

/** Requires the Bluetooth permission. It refetches when the app returns from the system's settings. */
export function usePairedDevicesQuery(
  bluetooth: BluetoothAdapter,
): UseQueryResult<{ radioState: RadioState; devices: PairedDevice[] }> {
  return useQuery({
    queryKey: ['pairedDevices'],
    gcTime: 0,
    async queryFn() {
      const radioState = await bluetooth.getRadioState();
      const devices = radioState === 'on' ? await bluetooth.listPairedDevices() : [];
      return { radioState, devices: sortBy(devices, [({ name }) => name.toLowerCase()]) };
    },
  });
}

/** Runs `executeJob` on the chosen printer, and tracks its progress and failure. */
export function usePrintAction(
  executeJob: (target: Omit<PrintJob, 'document'>) => Promise<void>,
): PrintAction {
  const navigation = useNavigation();
  const { platform, preferences } = useServices();
  const { printer, paperSize } = useStore(preferences);
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<PrintFailure | null>(null);
  const adapter = platform.receiptPrinter;

  function showFailure(newFailure: PrintFailure): void {
    // A job continues after the user has left the screen that would show its dialog.
    if (navigation.isFocused()) setFailure(newFailure);
    else showToast({ tone: 'danger', title: t(`printer.failures.${newFailure}.title`) });
  }

  const action = useAction(async () => {
    if (!adapter || !printer) throw new Error('usePrintAction was run with hasPrinter=false');
    setFailure(null);
    setProgress(0);
    try {
      await executeJob({ adapter, address: printer.address, paperSize, onProgress: setProgress });
      showToast({
        tone: 'success',
        icon: 'printer',
        title: t('printer.sent', { name: printer.name }),
      });
    } catch (error) {
      const isExpected = error instanceof PrinterError;
      if (!isExpected) platform.reportError(error, 'printing');
      showFailure(isExpected ? error.failure : 'unexpected');
    }
  });

  return {
    ...action,
    hasPrinter: adapter !== null && printer !== null,
    progress,
    failure,
    clearFailure: () => setFailure(null),
  };
}
