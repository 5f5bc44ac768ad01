import { useState, type ReactElement } from 'react';

import { QueryGate } from '@/components/DataStates';
import { EmptyState, Icon, IconCircle, ListRow, OptionSheet } from '@/components/ui';
import { useDelegateNameLookup, useDelegates, useUsersQuery } from '@/hooks/users';
import { getInitials } from '@/lib/format';
import { t } from '@/lib/i18n';

interface DelegatePickerProps {
  /** `null` while the company has no delegate, or its users are loading. */
  delegateId: string | null;
  onChange(delegateId: string): void;
}

export function DelegatePicker({ delegateId, onChange }: DelegatePickerProps): ReactElement {
  const usersQuery = useUsersQuery();
  const delegates = useDelegates();
  const getDelegateName = useDelegateNameLookup();
  const [isOpen, setIsOpen] = useState(false);

  if (delegateId === null) {
    return (
      <QueryGate query={usersQuery}>
        <EmptyState
          icon="users"
          title={t('reports.delegate.empty')}
          hint={t('reports.delegate.emptyHint')}
        />
      </QueryGate>
    );
  }

  const name = getDelegateName(delegateId);
  const options = delegates.map((delegate) => ({
    value: delegate.id,
    label: delegate.name,
    description: delegate.active ? undefined : t('reports.delegate.inactive'),
  }));
  return (
    <>
      <ListRow
        leading={<IconCircle text={getInitials(name)} />}
        title={name}
        subtitle={t('reports.delegate.change')}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('reports.delegate.choose')}
          options={options}
          value={delegateId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
