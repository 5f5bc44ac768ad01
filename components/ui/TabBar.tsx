import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import {
  ANIMATION_DURATION_MS,
  getTransparent,
  radius,
  shadows,
  spacing,
  useColors,
} from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 64;
const CIRCLE_SIZE = 56;
/** How far the circle rises above the bar. */
const CIRCLE_OVERHANG = 26;
const ICON_SIZE = 22;

/** The bottom bar: the active tab's icon floats in a circle above a notch that follows it. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const barHeight = BAR_HEIGHT + insets.bottom;

  const activeCenterX = ((state.index + 0.5) * width) / state.routes.length;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(activeCenterX, { duration: ANIMATION_DURATION_MS }) }],
  }));
  const tabs = state.routes.map((route, index) => ({
    route,
    isActive: index === state.index,
    options: descriptors[route.key]?.options ?? {},
  }));

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      <LinearGradient
        colors={[getTransparent(colors.background), colors.background]}
        locations={[0, 0.55]}
        style={styles.fade}
      />
      <View style={[styles.surface, { height: barHeight, backgroundColor: colors.background }]}>
        <Animated.View style={[{ marginStart: -width, width: 2 * width }, slideStyle]}>
          <Svg width={2 * width} height={barHeight}>
            <Path d={createNotchPath(width, barHeight)} fill={colors.surface} />
          </Svg>
        </Animated.View>
      </View>
      <Animated.View style={[styles.circle, { backgroundColor: colors.primary }, slideStyle]}>
        {tabs[state.index]?.options.tabBarIcon?.({
          focused: true,
          color: colors.onPrimary,
          size: ICON_SIZE + 2,
        })}
      </Animated.View>
      <View role="tablist" style={[styles.tabs, { bottom: insets.bottom }]}>
        {tabs.map(({ route, isActive, options }) => (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            {!isActive &&
              options.tabBarIcon?.({ focused: false, color: colors.textMuted, size: ICON_SIZE })}
            <Text
              variant="badge"
              color={isActive ? 'accent' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {options.title}
            </Text>
            {options.tabBarBadge !== undefined && (
              <View
                style={[
                  styles.count,
                  isActive && styles.activeCount,
                  { backgroundColor: colors.warning },
                ]}
              >
                <Text variant="badge" color="surface" maxFontSizeMultiplier={1} isCentered>
                  {options.tabBarBadge}
                </Text>
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** Returns a bar of twice `centerX` in width, so that it covers the screen at every position. */
function createNotchPath(centerX: number, height: number): string {
  const notch = `H${centerX - 50} c9,0 13,4 15,11 a36.5,36.5 0 0 0 70,0 c2,-7 6,-11 15,-11`;
  return `M0,0 ${notch} H${2 * centerX} V${height} H0 Z`;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    paddingTop: CIRCLE_OVERHANG,
    pointerEvents: 'box-none',
  },
  fade: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: CIRCLE_OVERHANG + radius.dialog,
    pointerEvents: 'none',
  },
  surface: {
    overflow: 'hidden',
    borderTopStartRadius: radius.dialog,
    borderTopEndRadius: radius.dialog,
  },
  circle: {
    position: 'absolute',
    top: 0,
    start: -CIRCLE_SIZE / 2,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.floating,
  },
  tabs: { position: 'absolute', start: 0, end: 0, height: BAR_HEIGHT, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  count: {
    position: 'absolute',
    top: 6,
    start: '54%',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
  },
  activeCount: { top: -CIRCLE_OVERHANG, start: '62%' },
});
