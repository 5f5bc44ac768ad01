import type { ReactElement } from 'react';

import {
  Button,
  EmptyState,
  ErrorState,
  RadioCards,
  SectionHeader,
  Skeleton,
} from '@/components/ui';
import { usePairedDevicesQuery } from '@/hooks/printer';
import { useAction } from '@/hooks/useAction';
import { t } from '@/lib/i18n';
import type { BluetoothAdapter, PairedDevice } from '@/platform/hardwareTypes';

interface PairedDevicesProps {
  bluetooth: BluetoothAdapter;
  selectedAddress: string | null;
  onSelect(device: PairedDevice): void;
}

export function PairedDevices({
  bluetooth,
  selectedAddress,
  onSelect,
}: PairedDevicesProps): ReactElement {
  const query = usePairedDevicesQuery(bluetooth);
  const pairAction = useAction(() => bluetooth.openSettings());
  const radioAction = useAction(async () => {
    await bluetooth.requestRadio();
    await query.refetch();
  });

  if (query.isPending) return <Skeleton rowCount={3} />;
  if (query.isError)
    return <ErrorState errorCode="unexpected" onRetry={() => void query.refetch()} />;

  const { radioState, devices } = query.data;
  if (radioState !== 'on') {
    return (
      <EmptyState
        icon="bluetooth"
        tone="warning"
        title={t(`printer.radio.${radioState}.title`)}
        hint={t(`printer.radio.${radioState}.hint`)}
      >
        {radioState === 'off' && (
          <Button
            label={t('printer.radio.turnOn')}
            onPress={radioAction.run}
            isLoading={radioAction.isRunning}
          />
        )}
      </EmptyState>
    );
  }
  if (devices.length === 0) {
    return (
      <EmptyState icon="link" title={t('printer.noDevices')} hint={t('printer.noDevicesHint')}>
        <Button icon="plus" label={t('printer.pairPrinter')} onPress={pairAction.run} />
      </EmptyState>
    );
  }

  function selectAddress(address: string): void {
    const selectedDevice = devices.find((device) => device.address === address);
    if (selectedDevice) onSelect(selectedDevice);
  }

  return (
    <>
      <SectionHeader
        title={t('printer.pairedDevices')}
        action={{ label: t('printer.pairNew'), onPress: pairAction.run }}
      />
      <RadioCards
        options={devices.map(({ address, name }) => ({
          value: address,
          label: name,
          description: address,
          icon: 'bluetooth',
        }))}
        value={selectedAddress}
        onChange={selectAddress}
      />
    </>
  );
}
