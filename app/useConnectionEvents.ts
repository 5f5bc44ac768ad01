import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showToast } from '@/components/ui';
import { t } from '@/lib/i18n';

/** Shows the connection notice, and tells react-query when to refetch. */
export function useConnectionEvents(): void {
  useEffect(() => {
    let wasOnline = true;
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      onlineManager.setOnline(isOnline);
      showConnectionNotice(isOnline);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, []);
}

function showConnectionNotice(isOnline: boolean): void {
  if (isOnline) showToast({ tone: 'success', icon: 'wifi', title: t('common.connection.online') });
  else
    showToast({
      tone: 'warning',
      icon: 'wifi-off',
      title: t('common.connection.offline'),
      message: t('common.connection.offlineHint'),
    });
}
