import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { create } from 'zustand';

import { t } from '@/lib/i18n';
import { useColors, type ColorName } from '@/theme';

const useOverlayCount = create(() => 0);
const ContainerColorContext = createContext<ColorName>('background');

/** Returns the colour behind the caller: the screen's background, or an overlay's surface. */
export function useContainerColor(): string {
  return useColors()[useContext(ContainerColorContext)];
}

interface OverlayProps {
  onDismiss(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/**
 * The base of sheets and dialogs. It takes the focus from the field that it covers. The backdrop
 * and Android's back button dismiss it.
 */
export function Overlay({ onDismiss, children, style, contentStyle }: OverlayProps): ReactElement {
  // A layout effect runs before the portal mounts `children`, so their `autoFocus` still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={style}
        contentContainerStyle={contentStyle}
      >
        <ContainerColorContext value="surface">{children}</ContainerColorContext>
      </Modal>
    </Portal>
  );
}

/** Renders overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
