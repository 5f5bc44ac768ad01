import type { ReactElement } from 'react';

import { Chip, ChipBar, SearchField, type SingleChoiceProps } from '@/components/ui';

interface FilterToolbarProps<Filter extends string> extends SingleChoiceProps<Filter> {
  placeholder: string;
  onSearch(query: string): void;
}

/** A search field above chips of which one is selected. */
export function FilterToolbar<Filter extends string>({
  placeholder,
  onSearch,
  options,
  value,
  onChange,
}: FilterToolbarProps<Filter>): ReactElement {
  return (
    <>
      <SearchField placeholder={placeholder} onSearch={onSearch} />
      <ChipBar>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipBar>
    </>
  );
}
