import type { User } from '@learning/core/contract/people';
import type { Company } from '@learning/core/contract/system';
import { createContext, useContext, useMemo } from 'react';
import { selectOnline } from '../store/connectivitySlice';
import type { Account } from '../store/sessionSlice';
import { storageOf, type Storage } from '../store/storage';
import { useAppSelector } from './useStore';

/** A context rather than a selector, so that a screen never sees it vanish at sign-out. */
export const AccountContext = createContext<Account | null>(null);

/** The signed-in person, on any screen after Registration. */
export function useUser(): User {
  const user = useContext(AccountContext)?.user;
  if (!user) {
    throw new Error('useUser needs a registered person');
  }
  return user;
}

/** The signed-in person's own rows on this device, on Registration too. */
export function useUserStorage(): Storage {
  const ownerId = useContext(AccountContext)?.ownerId;
  if (!ownerId) {
    throw new Error('useUserStorage needs a signed-in person');
  }
  return useMemo(() => storageOf(ownerId), [ownerId]);
}

export const useCompany = (): Company | null => useAppSelector(state => state.session.company);

export const useOnline = (): boolean => useAppSelector(selectOnline);
