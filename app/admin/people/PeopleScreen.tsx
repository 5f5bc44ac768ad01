import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { FilterToolbar } from '@/components/FilterToolbar';
import { TabHeader } from '@/components/TabHeader';
import { AddButton, Button, EmptyState, ItemList, ListScreen, NoMatchState } from '@/components/ui';
import { isPerson, type Person } from '@/domain/people';
import { createSearchIndex, searchIndex } from '@/domain/search';
import { useUsersQuery } from '@/hooks/users';
import { t } from '@/lib/i18n';

import { PersonRow } from './PersonRow';

const FILTERS = ['all', 'supervisors', 'delegates', 'deactivated'] as const;
const FILTER_OPTIONS = FILTERS.map((value) => ({ value, label: t(`people.filters.${value}`) }));
type Filter = (typeof FILTERS)[number];

const FILTER_PREDICATES: Record<Filter, (person: Person) => boolean> = {
  all: () => true,
  supervisors: ({ role }) => role === 'supervisor',
  delegates: ({ role }) => role === 'delegate',
  deactivated: ({ active }) => !active,
};

export function PeopleScreen(): ReactElement {
  const navigation = useNavigation();
  const usersQuery = useUsersQuery();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const people = (usersQuery.data ?? []).filter(isPerson);
  const hasPeople = people.length > 0;
  const peopleIndex = createSearchIndex(people, ({ name, email }) => `${name} ${email}`);
  const listedPeople = searchIndex(peopleIndex, query).filter(FILTER_PREDICATES[filter]);

  function addPerson(): void {
    const initialRole = !hasPeople || filter === 'supervisors' ? 'supervisor' : 'delegate';
    navigation.navigate('PersonForm', { initialRole });
  }

  const emptyState = (
    <EmptyState icon="users" title={t('people.empty')}>
      <Button icon="plus" label={t('people.add')} onPress={addPerson} />
    </EmptyState>
  );

  return (
    <ListScreen
      header={<TabHeader title={t('common.tabs.People')} subtitle={t('people.subtitle')} />}
      toolbar={
        hasPeople && (
          <FilterToolbar<Filter>
            placeholder={t('people.search')}
            onSearch={setQuery}
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        )
      }
    >
      <ItemList
        items={listedPeople}
        scrollResetKey={`${filter}/${query}`}
        header={usersQuery.isError && <StaleDataNotice query={usersQuery} />}
        renderItem={(person) => (
          <PersonRow
            person={person}
            people={people}
            onPress={() => navigation.navigate('PersonForm', { person })}
          />
        )}
        placeholder={
          <QueryGate query={usersQuery}>{hasPeople ? <NoMatchState /> : emptyState}</QueryGate>
        }
        onRefresh={usersQuery.refetch}
        hasAddButton
      />
      {hasPeople && <AddButton label={t('people.add')} onPress={addPerson} />}
    </ListScreen>
  );
}
