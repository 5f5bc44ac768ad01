import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { QueryGate } from '@/components/DataStates';
import { Chip, ChipBar, OptionSheet, type Option, type SingleChoiceProps } from '@/components/ui';
import type { Route } from '@/domain/types';
import { usePosClasses } from '@/hooks/posClasses';
import { useRoutesQuery } from '@/hooks/routes';
import { t } from '@/lib/i18n';

import { ANY_VALUE, NO_ROUTE, type CustomerFilters } from './customerFilters';

interface CustomerFilterBarProps {
  filters: CustomerFilters;
  onChange(filters: CustomerFilters): void;
}

export function CustomerFilterBar({ filters, onChange }: CustomerFilterBarProps): ReactElement {
  const posClasses = usePosClasses();
  const routesQuery = useRoutesQuery();
  return (
    <ChipBar>
      <FilterChip
        title={t('customerList.posClass')}
        options={[
          { value: ANY_VALUE, label: t('customerList.allPosClasses') },
          ...posClasses.map(createOption),
        ]}
        value={filters.posClassId}
        onChange={(posClassId) => onChange({ ...filters, posClassId })}
      />
      <FilterChip
        title={t('customerList.route')}
        options={routesQuery.data ? listRouteOptions(routesQuery.data) : []}
        placeholder={<QueryGate query={routesQuery} />}
        value={filters.routeId}
        onChange={(routeId) => onChange({ ...filters, routeId })}
      />
      <Chip
        label={t('customer.archived')}
        isSelected={filters.archived}
        onPress={() => onChange({ ...filters, archived: !filters.archived })}
      />
    </ChipBar>
  );
}

function FilterChip(
  props: SingleChoiceProps<string> & { title: string; placeholder?: ReactElement },
): ReactElement {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = value !== ANY_VALUE;
  const selectedOption = isSelected ? options.find((option) => option.value === value) : undefined;
  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        icon="chevron-down"
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function listRouteOptions(routes: Route[]): Option[] {
  return [
    { value: ANY_VALUE, label: t('customerList.allRoutes') },
    { value: NO_ROUTE, label: t('customerList.noRoute') },
    ...sortBy(routes, ['name']).map(createOption),
  ];
}

function createOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}
