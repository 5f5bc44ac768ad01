import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/ui';
import { useServices, useUser, WorkspaceContext } from '@/hooks/services';
import { useAutomaticSync } from '@/hooks/sync';
import type { Workspace } from '@/services/workspace';
import { useAppTheme } from '@/theme';

import { ChoosePasswordScreen } from './auth/ChoosePasswordScreen';
import { CompanySetupScreen } from './auth/CompanySetupScreen';
import { SignInScreen } from './auth/SignInScreen';
import { LaunchScreen } from './common/FallbackScreens';
import { RoleNavigator } from './navigation/RoleNavigator';
import { QueryProvider } from './QueryProvider';

/** Shows the screens of the current session state. */
export function SessionRoot(): ReactElement {
  const { session } = useServices();
  const state = useStore(session.store);
  useEffect(() => {
    if (session.store.getState().status === 'restoring') void session.restoreSession();
  }, [session]);

  if (state.status === 'restoring') return <LaunchScreen />;
  if (state.status === 'signedIn') return <WorkspaceRoot workspace={state.workspace} />;
  return (
    <QueryProvider>
      <OverlayHost>
        {state.status === 'signedOut' && <SignInScreen signOutReason={state.reason} />}
        {state.status === 'setupRequired' && <CompanySetupScreen />}
      </OverlayHost>
    </QueryProvider>
  );
}

function WorkspaceRoot({ workspace }: { workspace: Workspace }): ReactElement {
  useAutomaticSync(workspace);
  return (
    <WorkspaceContext value={workspace}>
      <QueryProvider>
        <NavigationContainer theme={useAppTheme().navigation}>
          <OverlayHost>
            <WorkspaceScreens />
          </OverlayHost>
        </NavigationContainer>
      </QueryProvider>
    </WorkspaceContext>
  );
}

function WorkspaceScreens(): ReactElement {
  return useUser().mustChangePassword ? <ChoosePasswordScreen /> : <RoleNavigator />;
}
