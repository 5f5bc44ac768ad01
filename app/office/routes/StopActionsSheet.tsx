import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, ButtonRow, Sheet } from '@/components/ui';
import { moveStop } from '@/domain/routes/stops';
import { useReplica } from '@/hooks/replica';
import { t } from '@/lib/i18n';

interface StopActionsSheetProps {
  customerId: string;
  customerIds: string[];
  onChange(customerIds: string[]): void;
  onClose(): void;
}

/** Reorders without dragging, which a screen reader cannot do. It stays open for repeated moves. */
export function StopActionsSheet({
  customerId,
  customerIds,
  onChange,
  onClose,
}: StopActionsSheetProps): ReactElement {
  const customer = useReplica((replica) => replica.customers.get(customerId));
  const index = customerIds.indexOf(customerId);
  const stopCount = customerIds.length;

  function moveToIndex(newIndex: number): void {
    onChange(moveStop(customerIds, customerId, newIndex));
    AccessibilityInfo.announceForAccessibility(
      t('routes.stops.position', { order: newIndex + 1, stopCount }),
    );
  }

  function removeStop(): void {
    onClose();
    onChange(customerIds.filter((id) => id !== customerId));
  }

  return (
    <Sheet
      title={customer?.name ?? t('routes.stops.deletedName')}
      subtitle={t('routes.stops.position', { order: index + 1, stopCount })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ButtonRow>
        <Button
          variant="tinted"
          icon="arrow-up"
          label={t('routes.stops.moveUp')}
          onPress={() => moveToIndex(index - 1)}
          isDisabled={index === 0}
        />
        <Button
          variant="tinted"
          icon="arrow-down"
          label={t('routes.stops.moveDown')}
          onPress={() => moveToIndex(index + 1)}
          isDisabled={index === stopCount - 1}
        />
      </ButtonRow>
      <Button
        variant="tinted"
        icon="chevrons-up"
        label={t('routes.stops.moveToStart')}
        onPress={() => moveToIndex(0)}
        isDisabled={index === 0}
      />
      <Button
        variant="tinted"
        tone="danger"
        icon="trash-2"
        label={t('routes.stops.remove')}
        onPress={removeStop}
      />
    </Sheet>
  );
}
