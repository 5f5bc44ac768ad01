import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** False on a small phone, where decoration must shrink to keep the main action in view. */
export function useIsTallScreen(): boolean {
  return useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
}
