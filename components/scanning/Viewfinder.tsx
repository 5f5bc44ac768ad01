import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { t } from '@/lib/i18n';
import { darkColors, radius, spacing, TOUCH_SIZE } from '@/theme';

const WINDOW_HEIGHT_FRACTION = 0.34;
const CORNER_SIZE = 28;
const CORNER_THICKNESS = 4;
const CORNER_POSITIONS = [
  { top: 0, start: 0 },
  { top: 0, end: 0, transform: [{ scaleX: -1 }] },
  { bottom: 0, start: 0, transform: [{ scaleY: -1 }] },
  { bottom: 0, end: 0, transform: [{ scale: -1 }] },
];

interface ViewfinderProps {
  isTorchOn: boolean;
  onToggleTorch(): void;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({ isTorchOn, onToggleTorch, children }: ViewfinderProps): ReactElement {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View style={[styles.viewfinder, { height }]}>
      {children}
      <View style={styles.target}>
        {CORNER_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.corner, position]} />
        ))}
      </View>
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'zap' : 'zap-off'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          color={isTorchOn ? 'primary' : 'onPrimary'}
          backgroundColor={isTorchOn ? 'onPrimary' : 'primary'}
          onPress={onToggleTorch}
        />
      </View>
    </View>
  );
}

// The overlay lies on a camera image, so it keeps the dark palette in both themes.
const styles = StyleSheet.create({
  viewfinder: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: darkColors.background,
  },
  target: { height: '55%', marginHorizontal: TOUCH_SIZE + spacing.md },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_THICKNESS,
    borderStartWidth: CORNER_THICKNESS,
    borderTopStartRadius: radius.card,
    borderColor: darkColors.accent,
  },
  torch: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
});
