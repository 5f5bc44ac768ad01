import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';
import { ANIMATION_DURATION_MS, radius, spacing, useColors } from '@/theme';

import { IconButton } from './Button';
import { DiscardDialog } from './Dialog';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { HasFooterContext } from './useBottomInset';

const SLIDE_DISTANCE = 320;

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Asks before closing discards the input. */
  isDirty?: boolean;
  /** Gives the sheet its full height and no padding or scrolling, for a child `ItemList`. */
  hasList?: boolean;
}

/** A bottom sheet for a short task. Render it only while it is open, and close it to navigate. */
export function Sheet({ onClose, isDirty, ...props }: SheetProps): ReactElement {
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const requestClose = (): void => (isDirty ? setIsDiscardOpen(true) : onClose());
  return (
    <>
      <Overlay onDismiss={requestClose} style={styles.overlay} contentStyle={styles.roundedTop}>
        <SheetPanel {...props} onClose={requestClose} />
      </Overlay>
      {isDiscardOpen && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsDiscardOpen(false)} />
      )}
    </>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  hasList,
}: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;

  const slideOffset = useSharedValue(SLIDE_DISTANCE);
  useEffect(
    () => slideOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })),
    [slideOffset],
  );
  // The library reports the open keyboard's height as a negative value.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideOffset.value }],
    paddingBottom: Math.max(insets.bottom, -keyboardOffset.value),
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.roundedTop,
        { backgroundColor: colors.surface, maxHeight },
        hasList && { height: maxHeight },
        animatedStyle,
      ]}
    >
      <View style={[styles.handle, { backgroundColor: colors.divider }]} />
      <View style={styles.titleRow}>
        <View style={styles.fill}>
          <Text role="heading" variant="screenTitle" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
        </View>
        <IconButton icon="x" label={t('common.close')} color="textMuted" onPress={onClose} />
      </View>
      {hasList ? (
        <HasFooterContext value>
          <View style={styles.fill}>{children}</View>
        </HasFooterContext>
      ) : (
        <SheetScrollView>{children}</SheetScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  roundedTop: { borderTopStartRadius: radius.sheet, borderTopEndRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.round,
    marginVertical: spacing.sm,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingBottom: spacing.sm,
  },
  fill: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    gap: spacing.sm,
  },
});
