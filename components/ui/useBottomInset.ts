import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True inside a container whose footer already keeps the content above the home indicator. */
export const HasFooterContext = createContext(false);

/** Returns the height of what covers the bottom of the content: the tab bar or the system bar. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const hasFooter = useContext(HasFooterContext);
  const insets = useSafeAreaInsets();
  return hasFooter ? 0 : (tabBarHeight ?? insets.bottom);
}
