import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { radius, shadows, spacing, useColors } from '@/theme';

import { HasFooterContext, useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  header?: ReactNode;
  /** The main actions, in a panel that stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export type ScreenScrollView = KeyboardAwareScrollViewRef;

interface ScrollingScreenProps extends ScreenProps {
  onRefresh?(): Promise<unknown>;
  /** For content that scrolls the screen, such as a list that is reordered by dragging. */
  scrollRef?: Ref<ScreenScrollView>;
}

/** A screen whose content scrolls, and keeps the focused field above the keyboard. */
export function Screen({
  header,
  footer,
  children,
  onRefresh,
  scrollRef,
}: ScrollingScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen whose child is an `ItemList`. `toolbar` holds a search field and chips above it. */
export function ListScreen({
  header,
  toolbar,
  footer,
  children,
}: ScreenProps & { toolbar?: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { backgroundColor: useColors().background }]}
    >
      {header}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <HasFooterContext value={Boolean(footer)}>
        <View style={styles.screen}>{children}</View>
      </HasFooterContext>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

function Footer({
  children,
  onLayout,
}: {
  children: ReactNode;
  onLayout?(event: LayoutChangeEvent): void;
}): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { backgroundColor: useColors().surface, paddingBottom }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.xs },
  footer: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    boxShadow: shadows.panel,
  },
});
