import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Button, EmptyState, Gradient, Icon } from '@/components/ui';
import { t } from '@/lib/i18n';
import { darkColors, darkTheme } from '@/theme';

/** Continues the splash screen while stored data loads. */
export function LaunchScreen(): ReactElement {
  return (
    <Gradient style={styles.launch}>
      <Icon name="truck" color="onPrimary" size={72} />
    </Gradient>
  );
}

export function CrashScreen(): ReactElement {
  return (
    <StandaloneScreen>
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
      >
        <Button label={t('common.crash.restart')} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </StandaloneScreen>
  );
}

export function MissingSettingsScreen({ names }: { names: string[] }): ReactElement {
  return (
    <StandaloneScreen>
      <EmptyState
        icon="settings"
        tone="warning"
        title={t('common.missingSettings.title')}
        hint={t('common.missingSettings.hint', { names: names.join('\n') })}
      />
    </StandaloneScreen>
  );
}

/** Brings its own theme, because it is shown when the app's providers are not mounted. */
function StandaloneScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={darkTheme}>
      <StatusBar style="light" />
      <View style={styles.standalone}>{children}</View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  standalone: { flex: 1, backgroundColor: darkColors.background },
});
