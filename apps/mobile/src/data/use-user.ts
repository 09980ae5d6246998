import type { User } from '@home-energy/core/api/accounts';
import { createContext, use } from 'react';

// A context changes in the same render as the navigator, so no signed-in screen ever sees null.
export const UserContext = createContext<User | null>(null);

export function useOptionalUser(): User | null {
  return use(UserContext);
}

export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useUser was called while signed out');
  return user;
}
