import { darkColors, lightColors, type Colors } from './colors';
import { useAppTheme } from './themes';

interface ChartColors {
  barTop: string;
  barBottom: string;
  /** One per pie slice, in order. The last is neutral, for the slice that merges the smallest. */
  slices: string[];
}

const darkChartColors = createChartColors(darkColors, '#FF8FCB');
const lightChartColors = createChartColors(lightColors, '#C2307F');

export function useChartColors(): ChartColors {
  return useAppTheme().dark ? darkChartColors : lightChartColors;
}

function createChartColors(colors: Colors, pink: string): ChartColors {
  return {
    barTop: '#A259FF',
    barBottom: colors.primary,
    slices: [colors.accent, colors.info, colors.success, colors.warning, pink, colors.textMuted],
  };
}
