import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { QueryGate, StaleDataNotice } from '@/components/DataStates';
import { TabHeader } from '@/components/TabHeader';
import {
  AddButton,
  IconCircle,
  ItemList,
  ListRow,
  ListScreen,
  NoMatchState,
  SearchField,
} from '@/components/ui';
import { createSearchIndex, searchIndex } from '@/domain/search';
import { useRoutesQuery } from '@/hooks/routes';
import { useWorkspace } from '@/hooks/services';
import { t } from '@/lib/i18n';

import { NoRoutesState } from './NoRoutesState';
import { describeRoute } from './routeText';

export function RoutesScreen(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  const routesQuery = useRoutesQuery();
  const [query, setQuery] = useState('');
  const routeIndex = createSearchIndex(routesQuery.data ?? [], (route) => route.name);
  const routeCount = routeIndex.items.length;
  const addRoute = (): void => navigation.navigate('RouteEditor', {});

  return (
    <ListScreen
      header={
        <TabHeader
          title={t('common.tabs.Routes')}
          subtitle={routesQuery.data && t('routes.count', { count: routeCount })}
        />
      }
      toolbar={
        (routeCount > 0 || query !== '') && (
          <SearchField placeholder={t('routes.search')} onSearch={setQuery} />
        )
      }
    >
      <ItemList
        items={searchIndex(routeIndex, query)}
        scrollResetKey={query}
        renderItem={(route) => (
          <ListRow
            leading={<IconCircle icon="map" />}
            title={route.name}
            subtitle={describeRoute(route)}
            onPress={() => navigation.navigate('RouteEditor', { routeId: route.id })}
          />
        )}
        header={routesQuery.isRefetchError && <StaleDataNotice query={routesQuery} />}
        placeholder={
          <QueryGate query={routesQuery}>
            {routeCount > 0 ? <NoMatchState /> : <NoRoutesState onAdd={addRoute} />}
          </QueryGate>
        }
        onRefresh={() => Promise.all([routesQuery.refetch(), sync.runSync()])}
        hasAddButton
      />
      {routeCount > 0 && <AddButton label={t('routes.add')} onPress={addRoute} />}
    </ListScreen>
  );
}
