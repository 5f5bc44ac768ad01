import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the caller's screen after an awaited task. It does nothing once
 * the user has left, because `goBack` would then close whichever screen is on top.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
