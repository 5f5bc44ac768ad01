import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, Dialog, EmptyState, OptionSheet, showToast } from '@/components/ui';
import type { DeviceRequest } from '@/domain/api/organization';
import type { Person } from '@/domain/people';
import type { Device } from '@/domain/types';
import { useMutatingCall } from '@/hooks/callables';
import { useAction } from '@/hooks/useAction';
import { isolateDirection } from '@/lib/format';
import { t } from '@/lib/i18n';

import { listUserOptions } from '../userOptions';

const ACTION_ICONS = { block: 'slash', unassign: 'user-x', reassign: 'repeat' } as const;

/** A change that ends a delegate's access, and therefore waits for a confirmation. */
interface PendingChange {
  action: keyof typeof ACTION_ICONS;
  fields: Partial<DeviceRequest>;
}

export function DeviceActions({
  device,
  people,
}: {
  device: Device;
  people: Person[];
}): ReactElement {
  const saveDevice = useMutatingCall('saveDevice');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);
  const saveAction = useAction(async (fields: Partial<DeviceRequest>) => {
    setPendingChange(null);
    await saveDevice({
      ...pick(device, ['id', 'label', 'deviceId', 'delegateId', 'status']),
      ...fields,
    });
    showToast({ tone: 'success', title: t('common.saved') });
  });
  const isAssigned = device.delegateId !== null;
  const secondaryButtonProps = { variant: 'tinted', isDisabled: saveAction.isRunning } as const;

  function assignDelegate(delegateId: string): void {
    if (delegateId === device.delegateId) return;
    if (isAssigned) setPendingChange({ action: 'reassign', fields: { delegateId } });
    else saveAction.run({ delegateId });
  }

  function getName(userId?: string | null): string {
    return isolateDirection(people.find(({ id }) => id === userId)?.name ?? t('devices.delegate'));
  }

  return (
    <>
      <ButtonRow>
        {device.status === 'blocked' ? (
          <Button
            {...secondaryButtonProps}
            tone="success"
            icon="unlock"
            label={t('devices.unblock')}
            onPress={() => saveAction.run({ status: 'active' })}
          />
        ) : (
          <Button
            {...secondaryButtonProps}
            tone="danger"
            icon={ACTION_ICONS.block}
            label={t('devices.actions.block')}
            onPress={() => setPendingChange({ action: 'block', fields: { status: 'blocked' } })}
          />
        )}
        {isAssigned && (
          <Button
            {...secondaryButtonProps}
            icon={ACTION_ICONS.unassign}
            label={t('devices.actions.unassign')}
            onPress={() => setPendingChange({ action: 'unassign', fields: { delegateId: null } })}
          />
        )}
      </ButtonRow>
      <Button
        icon={isAssigned ? ACTION_ICONS.reassign : 'user-plus'}
        label={t(isAssigned ? 'devices.actions.reassign' : 'devices.assign')}
        onPress={() => setIsPickerOpen(true)}
        isLoading={saveAction.isRunning}
      />
      {isPickerOpen && (
        <OptionSheet
          title={t('devices.assignTitle')}
          options={listUserOptions(people, 'delegate')}
          value={device.delegateId}
          onChange={assignDelegate}
          onClose={() => setIsPickerOpen(false)}
          placeholder={
            <EmptyState
              icon="users"
              title={t('devices.noCandidates')}
              hint={t('devices.noCandidatesHint')}
            />
          }
        />
      )}
      {pendingChange && (
        <Dialog
          icon={ACTION_ICONS[pendingChange.action]}
          tone={pendingChange.action === 'block' ? 'danger' : 'warning'}
          title={t(`devices.confirmations.${pendingChange.action}`, { label: device.label })}
          message={t(`devices.consequences.${pendingChange.action}`, {
            name: getName(device.delegateId),
            newName: getName(pendingChange.fields.delegateId),
          })}
          confirmLabel={t(`devices.actions.${pendingChange.action}`)}
          onConfirm={() => saveAction.run(pendingChange.fields)}
          onCancel={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
