import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryGate } from '@/components/DataStates';
import { EmptyCard, SectionHeader } from '@/components/ui';
import type { ReportScope } from '@/domain/api/reports';
import { useDocumentsQuery } from '@/hooks/documents';
import { t } from '@/lib/i18n';
import { createToursQuery } from '@/services/reports/recordQueries';
import { spacing } from '@/theme';

import { ReportTourRow } from './ReportTourRow';

const RECENT_TOUR_COUNT = 7;

/** The newest of the `tourCount` tours in `scope`. */
export function RecentTours({
  scope,
  tourCount,
}: {
  scope: ReportScope;
  tourCount: number;
}): ReactElement {
  const navigation = useNavigation();
  const toursQuery = useDocumentsQuery(
    { ...createToursQuery(scope), limit: RECENT_TOUR_COUNT },
    { enabled: useIsFocused() },
  );
  const seeAllAction = {
    label: t('reports.records.seeAll'),
    onPress: () => navigation.navigate('ReportRecords', { kind: 'tours', scope }),
  };
  return (
    <View style={styles.list}>
      <SectionHeader
        title={t('reports.records.titles.tours')}
        action={tourCount > RECENT_TOUR_COUNT ? seeAllAction : undefined}
      />
      <QueryGate query={toursQuery}>
        {toursQuery.data?.map((tour) => (
          <ReportTourRow key={tour.id} tour={tour} />
        ))}
        {toursQuery.data?.length === 0 && <EmptyCard message={t('reports.records.empty.tours')} />}
      </QueryGate>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
