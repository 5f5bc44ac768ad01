import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen, SectionHeader, SegmentedControl, StackHeader } from '@/components/ui';
import { useServices } from '@/hooks/services';
import { t } from '@/lib/i18n';
import type { BluetoothAdapter } from '@/platform/hardwareTypes';
import { PAPER_SIZES } from '@/stores/preferences';

import { BluetoothPermissionGate } from './BluetoothPermissionGate';
import { ChosenPrinterRow } from './ChosenPrinterRow';
import { PairedDevices } from './PairedDevices';
import { TestPrintButton } from './TestPrintButton';

const PAPER_OPTIONS = PAPER_SIZES.map((value) => ({
  value,
  label: t(`printer.paperSizes.${value}`),
}));

export function PrinterScreen({ bluetooth }: { bluetooth: BluetoothAdapter }): ReactElement {
  const { preferences } = useServices();
  const { printer, paperSize } = useStore(preferences);
  return (
    <Screen
      header={<StackHeader title={t('printer.title')} subtitle={t('printer.subtitle')} />}
      footer={printer && <TestPrintButton printerName={printer.name} />}
    >
      <ChosenPrinterRow
        printer={printer}
        onForget={() => preferences.setState({ printer: null })}
      />
      <BluetoothPermissionGate bluetooth={bluetooth}>
        <PairedDevices
          bluetooth={bluetooth}
          selectedAddress={printer?.address ?? null}
          onSelect={(device) => preferences.setState({ printer: device })}
        />
      </BluetoothPermissionGate>
      {printer && (
        <>
          <SectionHeader title={t('printer.paperWidth')} />
          <SegmentedControl
            options={PAPER_OPTIONS}
            value={paperSize}
            onChange={(value) => preferences.setState({ paperSize: value })}
          />
        </>
      )}
    </Screen>
  );
}
