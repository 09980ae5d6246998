import type { Home } from '@home-energy/core/api/homes';
import { hasPermission, type Permission } from '@home-energy/core/rules/permissions';
import { createContext, use } from 'react';
import { preferencesChanged } from './preferences-slice.ts';
import { useAppDispatch } from './store.ts';

export const HomeContext = createContext<Home | undefined>(undefined);

/** The open home, for screens that also exist without one. */
export function useOptionalHome(): Home | undefined {
  return use(HomeContext);
}

/** The open home. Every screen whose `access` is a permission has one. */
export function useHome(): Home {
  const home = useOptionalHome();
  if (!home) throw new Error('useHome was called while no home is open');
  return home;
}

/** False while no home is open. */
export function usePermission(permission: Permission): boolean {
  const home = useOptionalHome();
  return home !== undefined && hasPermission(home, permission);
}

/** Opening another home restarts navigation at its dashboard. */
export function useOpenHome(): (homeId: string) => void {
  const dispatch = useAppDispatch();
  return (homeId) => void dispatch(preferencesChanged({ homeId }));
}
