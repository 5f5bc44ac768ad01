import { useState, type ReactElement } from 'react';

import { matchesQuery } from '@/domain/search';
import { t } from '@/lib/i18n';

import { ChoiceCard, RadioCards, type SingleChoiceProps } from './ChoiceCard';
import { NoMatchState } from './EmptyState';
import { ItemList } from './ItemList';
import { Sheet } from './Sheet';
import { SheetSearchField } from './SheetSearchField';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

interface OptionSheetProps<Value extends string> extends SingleChoiceProps<Value> {
  title: string;
  onClose(): void;
  /** Shown when there are no options. */
  placeholder?: ReactElement;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
  placeholder,
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');

  function selectOption(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        {options.length === 0 ? (
          placeholder
        ) : (
          <RadioCards options={options} value={value} onChange={selectOption} />
        )}
      </Sheet>
    );
  }

  const matches = options.filter((option) => matchesQuery(option.label, query));
  return (
    <Sheet title={title} onClose={onClose} hasList>
      <SheetSearchField placeholder={t('common.search')} onSearch={setQuery} />
      <ItemList
        items={matches.map((option) => ({ id: option.value, option }))}
        renderItem={({ option }) => (
          <ChoiceCard
            {...option}
            isSelected={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        )}
        placeholder={<NoMatchState />}
      />
    </Sheet>
  );
}
