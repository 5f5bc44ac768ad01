import type { ReactElement } from 'react';

import { ChoiceChips, SearchField, type SingleChoiceProps } from '@/components/ui';

interface FilterToolbarProps<Filter extends string> extends SingleChoiceProps<Filter> {
  placeholder: string;
  onSearch(query: string): void;
}

/** A search field above chips of which one is selected. */
export function FilterToolbar<Filter extends string>({
  placeholder,
  onSearch,
  ...chipProps
}: FilterToolbarProps<Filter>): ReactElement {
  return (
    <>
      <SearchField placeholder={placeholder} onSearch={onSearch} />
      <ChoiceChips {...chipProps} />
    </>
  );
}
