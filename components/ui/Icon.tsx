import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, radius, useColors, type ColorName, type Tone } from '@/theme';

import { Text } from './Text';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, color = 'textMuted', size = 20 }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** Makes Paper's components draw Feather icons. */
export function renderPaperIcon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}): ReactElement {
  return <Feather name={name as IconName} size={size} color={color} aria-hidden />;
}

interface IconCircleProps {
  icon?: IconName;
  /** A stop number or initials, shown when there is no icon. */
  text?: string;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  text,
  tone = 'accent',
  size = 40,
}: IconCircleProps): ReactElement {
  const backgroundColor = getTint(useColors()[tone]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {icon ? (
        <Icon name={icon} color={tone} size={Math.round(size * 0.45)} />
      ) : (
        <Text
          variant={size > 48 ? 'screenTitle' : 'label'}
          color={tone}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
