import { range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { Button, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { darkColors, lightColors } from '@/theme/colors';

import type { PaperStrip } from './decodeEscPos';
import type { PaperStore } from './simulatedPrinter';

const PAPER_MARGIN = 16;

/** Covers the app with the simulated printer's output until it is torn off. */
export function PaperOverlay({ paper }: { paper: PaperStore }): ReactElement | null {
  const { strips } = useStore(paper);
  const maxWidth = useWindowDimensions().width - 4 * PAPER_MARGIN;
  if (strips.length === 0) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ScrollView>
        <View role="img" aria-label="Printed paper" style={styles.paper}>
          {strips.map((strip, index) => (
            <StripImage key={index} strip={strip} maxWidth={maxWidth} />
          ))}
        </View>
      </ScrollView>
      <Button
        title="Tear off"
        color={darkColors.primary}
        onPress={() => paper.setState({ strips: [] })}
      />
    </View>
  );
}

const StripImage = memo(function StripImage({
  strip,
  maxWidth,
}: {
  strip: PaperStrip;
  maxWidth: number;
}): ReactElement {
  // A fractional height would leave seams between strips.
  const height = Math.floor(strip.height * Math.min(1, maxWidth / strip.width));
  const width = (strip.width * height) / strip.height;
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${strip.width} ${strip.height}`}>
      <Path d={createDotPath(strip)} fill={lightColors.text} />
    </Svg>
  );
});

/** Returns one rectangle for each horizontal run of black dots. */
function createDotPath({ width, height, dots }: PaperStrip): string {
  return range(height)
    .flatMap((y) => {
      const row = dots.subarray(y * width, (y + 1) * width).join('');
      return [...row.matchAll(/1+/g)].map(
        (run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`,
      );
    })
    .join('');
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    gap: PAPER_MARGIN,
    paddingVertical: 48,
    backgroundColor: darkColors.backdrop,
  },
  paper: { padding: PAPER_MARGIN, backgroundColor: lightColors.surface },
});
