import { xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';

import {
  Button,
  ChoiceCard,
  EmptyState,
  ItemList,
  NoMatchState,
  Notice,
  Sheet,
  SheetSearchField,
} from '@/components/ui';
import { LIMITS } from '@/domain/limits';
import { searchIndex } from '@/domain/search';
import { useCustomerIndex, useReplica } from '@/hooks/replica';
import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';

interface CustomerPickerSheetProps {
  /** The customers that are already on the route. */
  existingIds: string[];
  /** Receives the ids in the order of selection. */
  onAdd(customerIds: string[]): void;
  onClose(): void;
}

export function CustomerPickerSheet({
  existingIds,
  onAdd,
  onClose,
}: CustomerPickerSheetProps): ReactElement {
  const customerIndex = useCustomerIndex();
  const posClasses = useReplica((replica) => replica.posClasses);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const customers = useMemo(() => {
    const excludedIds = new Set(existingIds);
    return searchIndex(customerIndex, query).filter(
      ({ id, archived }) => !archived && !excludedIds.has(id),
    );
  }, [customerIndex, query, existingIds]);
  const maxSelectedCount = LIMITS.routeStopCount - existingIds.length;

  function toggleCustomer(customerId: string): void {
    setSelectedIds((ids) => xor(ids, [customerId]).slice(0, maxSelectedCount));
  }

  function addCustomers(): void {
    onClose();
    onAdd(selectedIds);
  }

  const footer = (
    <>
      {selectedIds.length >= maxSelectedCount && (
        <Notice tone="warning" title={t('routes.picker.limit', { limit: LIMITS.routeStopCount })} />
      )}
      <Button
        icon="plus"
        label={t('routes.picker.submit', { count: selectedIds.length })}
        onPress={addCustomers}
        isDisabled={selectedIds.length === 0}
      />
    </>
  );
  const emptyState = (
    <EmptyState
      icon="shopping-bag"
      title={t('routes.picker.empty')}
      hint={t('routes.picker.emptyHint')}
    />
  );

  return (
    <Sheet
      title={t('routes.picker.title')}
      subtitle={t('routes.picker.hint')}
      onClose={onClose}
      isDirty={selectedIds.length > 0}
      footer={footer}
      hasList
    >
      <SheetSearchField placeholder={t('customer.search')} onSearch={setQuery} />
      <ItemList
        items={customers}
        scrollResetKey={query}
        renderItem={({ id, name, address, posClassId }) => (
          <ChoiceCard
            role="checkbox"
            label={name}
            description={joinDetails(posClasses.get(posClassId)?.name, address)}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleCustomer(id)}
          />
        )}
        placeholder={query === '' ? emptyState : <NoMatchState />}
      />
    </Sheet>
  );
}
