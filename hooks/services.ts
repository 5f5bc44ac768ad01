import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Company, User } from '@/domain/types';
import type { PlatformAdapters } from '@/platform/types';
import type { AppServices } from '@/services/appServices';
import {
  assertDelegateWorkspace,
  type DelegateWorkspace,
  type Workspace,
} from '@/services/workspace';

export const ServicesContext = createContext<AppServices | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function usePlatform(): PlatformAdapters {
  return useServices().platform;
}

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a signed-in session');
  return workspace;
}

export function useDelegateWorkspace(): DelegateWorkspace {
  const workspace = useWorkspace();
  assertDelegateWorkspace(workspace);
  return workspace;
}

export function useUser(): User {
  return useStore(useWorkspace().profile.store, (profile) => profile.user);
}

export function useCompany(): Company {
  return useStore(useWorkspace().profile.store, (profile) => profile.company);
}
