import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient, Icon, Text, useIsTallScreen } from '@/components/ui';
import { radius, spacing, useColors } from '@/theme';

/** The header of the screens before the tabs. It shrinks when the form needs the space. */
export function BrandBanner({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLogoVisible = useIsTallScreen() && !isKeyboardVisible;
  return (
    <Gradient style={[styles.banner, { paddingTop: insets.top + spacing.xl }]}>
      {isLogoVisible && (
        <View style={[styles.logo, { backgroundColor: colors.primaryOverlay }]}>
          <Icon name="truck" color="onPrimary" size={36} />
        </View>
      )}
      <Text role="heading" variant={isLogoVisible ? 'amount' : 'tabTitle'} color="onPrimary">
        {title}
      </Text>
      <Text variant="rowTitle" color="onPrimaryMuted" style={styles.subtitle}>
        {subtitle}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.xl,
    borderBottomStartRadius: radius.sheet,
    borderBottomEndRadius: radius.sheet,
    overflow: 'hidden',
  },
  logo: {
    width: 72,
    height: 72,
    marginTop: 48,
    marginBottom: spacing.lg,
    borderRadius: radius.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  subtitle: { fontWeight: '400' },
});
