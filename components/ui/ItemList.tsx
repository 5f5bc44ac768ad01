import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ItemListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Shown when `items` is empty: a `Skeleton`, an `ErrorState` or an `EmptyState`. */
  placeholder?: ReactElement | null;
  /** Scrolls with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
  /** The list scrolls to its top when this changes. Pass the search query and the filters. */
  scrollResetKey?: string;
  /** Leaves room below the last row for an `AddButton`. */
  hasAddButton?: boolean;
}

/** A recycling list of cards. Rows are reused for other items, so they must hold no local state. */
export function ItemList<Item extends { id: string }>({
  items,
  renderItem,
  placeholder,
  header,
  footer,
  onRefresh,
  onEndReached,
  scrollResetKey,
  hasAddButton,
}: ItemListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + (hasAddButton ? ADD_BUTTON_CLEARANCE : spacing.sm);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.section}>{footer}</View> : null}
      ListEmptyComponent={placeholder}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
      // Anchoring would hide rows that a sync or a changed filter inserts at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  section: { gap: spacing.sm, paddingVertical: spacing.sm },
});
