import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { Button, EmptyState, SectionHeader, type ScreenScrollView } from '@/components/ui';
import { t } from '@/lib/i18n';
import { spacing, TOUCH_SIZE } from '@/theme';

import { CustomerPickerSheet } from './CustomerPickerSheet';
import { RouteStopRow } from './RouteStopRow';
import { StopActionsSheet } from './StopActionsSheet';

interface StopListProps {
  customerIds: string[];
  onChange(customerIds: string[]): void;
  /** The screen's scroll view, which scrolls when a dragged stop nears its edge. */
  scrollRef: AnimatedRef<ScreenScrollView>;
}

export function StopList({ customerIds, onChange, scrollRef }: StopListProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const renderStop = useCallback<SortableGridRenderItem<string>>(
    ({ item, index }) => (
      <RouteStopRow customerId={item} order={index + 1} onPress={() => setSelectedId(item)} />
    ),
    [],
  );

  const addAction = { label: t('routes.picker.title'), onPress: () => setIsPickerOpen(true) };

  return (
    <View>
      {customerIds.length === 0 ? (
        <EmptyState
          icon="map-pin"
          title={t('routes.stops.empty')}
          hint={t('routes.stops.emptyHint')}
        >
          <Button icon="plus" {...addAction} />
        </EmptyState>
      ) : (
        <>
          <SectionHeader title={t('routes.stops.title')} action={addAction} />
          <Sortable.Grid
            data={customerIds}
            renderItem={renderStop}
            onDragEnd={({ data }) => onChange(data)}
            scrollableRef={scrollRef}
            customHandle
            dragActivationDelay={0}
            dragActivationFailOffset={TOUCH_SIZE}
            overDrag="vertical"
            activeItemScale={1.02}
            inactiveItemOpacity={0.7}
            rowGap={spacing.sm}
          />
        </>
      )}
      {isPickerOpen && (
        <CustomerPickerSheet
          existingIds={customerIds}
          onAdd={(addedIds) => onChange([...customerIds, ...addedIds])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedId !== null && (
        <StopActionsSheet
          customerId={selectedId}
          customerIds={customerIds}
          onChange={onChange}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}
