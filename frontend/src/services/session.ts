import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@super-delivery/domain';
import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { z } from 'zod';

import type { BackendClient, Unsubscribe } from './backendClient';
import { createQueryClient } from './queryClient';
import { persistQueries, restoreQueries } from './queryPersistence';
import { openUserStorage, parseStoredValue, serializeStoredValue } from './userStorage';

const UID_KEY = 'session/uid';

/** One user's caches. A null `uid` is the signed-out session. */
export interface Session {
  uid: string | null;
  queryClient: QueryClient;
}

/**
 * Opens the stored session at once, then one session per change of user. Firebase Auth reports its
 * user only after a network request, which a returning user's first screen must not wait for.
 */
export function subscribeToSession(
  backend: BackendClient,
  onSession: (session: Session) => void,
): Unsubscribe {
  let currentUid: string | null | undefined;
  let stopPersisting: Unsubscribe | undefined;

  async function openSession(uid: string | null) {
    if (uid === currentUid) return;
    currentUid = uid;
    stopPersisting?.();
    await AsyncStorage.setItem(UID_KEY, serializeStoredValue(uid));
    await openUserStorage(uid);
    const queryClient = createQueryClient();
    restoreQueries(queryClient);
    stopPersisting = uid === null ? undefined : persistQueries(queryClient, uid);
    onSession({ uid, queryClient });
  }

  let transition = AsyncStorage.getItem(UID_KEY).then(async (text) => {
    const storedUid = parseStoredValue(text, z.string());
    if (storedUid) await openSession(storedUid);
  });
  const unsubscribe = backend.subscribeToUid((uid) => {
    transition = transition.then(() => openSession(uid));
  });
  return () => {
    unsubscribe();
    stopPersisting?.();
  };
}

/** Known at start, before Firebase Auth reports its user and whether or not a profile exists. */
export const SessionUidContext = createContext<string | null>(null);

export const CurrentUserContext = createContext<User | null>(null);

/** Returns null while signed out or before the profile exists. */
export function useOptionalUser(): User | null {
  return use(CurrentUserContext);
}

/** For screens behind the signed-in route guard. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useCurrentUser requires a signed-in user with a profile');
  return user;
}
