import { useState, type ReactElement } from 'react';

import { Chip, ChipBar, DatePicker } from '@/components/ui';
import type { BusinessDate, User } from '@/domain/types';
import { formatDate } from '@/lib/format';
import { t } from '@/lib/i18n';

interface TourFiltersProps {
  date: BusinessDate;
  onDateChange(date: BusinessDate): void;
  delegates: User[];
  /** `undefined` selects all delegates. */
  delegateId: string | undefined;
  onDelegateChange(delegateId: string | undefined): void;
}

export function TourFilters({
  date,
  onDateChange,
  delegates,
  delegateId,
  onDelegateChange,
}: TourFiltersProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ChipBar>
        <Chip
          icon="chevron-down"
          label={formatDate(date)}
          isSelected={false}
          onPress={() => setIsPickerOpen(true)}
        />
        <Chip
          label={t('tours.allDelegates')}
          isSelected={delegateId === undefined}
          onPress={() => onDelegateChange(undefined)}
        />
        {delegates.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === delegateId}
            onPress={() => onDelegateChange(id)}
          />
        ))}
      </ChipBar>
      {isPickerOpen && (
        <DatePicker value={date} onChange={onDateChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
