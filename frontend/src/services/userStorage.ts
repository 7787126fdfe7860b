import AsyncStorage from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';

/** Raise it together with a tested migration of every stored value. */
export const STORAGE_FORMAT_VERSION = 1;
const USER_KEY_PREFIX = 'user/';

let activeUid: string | null = null;
let storedValues = new Map<string, string | null>();
const storeLoaders = new Set<() => void>();

export function getUserStorageKey(uid: string, name: string): string {
  return `${USER_KEY_PREFIX}${uid}/${name}`;
}

/** Returns undefined for missing or corrupt `text`, or when its data does not match `schema`. */
export function parseStoredValue<T>(text: string | null | undefined, schema: z.ZodType<T>) {
  const [, json] = attempt(() => JSON.parse(text ?? 'null') as unknown);
  const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), data: schema });
  return (envelopeSchema.safeParse(json).data as { data: T } | undefined)?.data;
}

export function serializeStoredValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Loads the stores of `uid` and erases every other user's data. Null erases all user data. */
export async function openUserStorage(uid: string | null): Promise<void> {
  activeUid = null;
  const userKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(USER_KEY_PREFIX),
  );
  const ownKeys = userKeys.filter((key) => uid && key.startsWith(getUserStorageKey(uid, '')));
  await AsyncStorage.multiRemove(userKeys.filter((key) => !ownKeys.includes(key)));
  storedValues = new Map(await AsyncStorage.multiGet(ownKeys));
  activeUid = uid;
  for (const loadStore of storeLoaders) loadStore();
}

export function readUserValue<T>(name: string, schema: z.ZodType<T>): T | undefined {
  if (activeUid === null) return undefined;
  return parseStoredValue(storedValues.get(getUserStorageKey(activeUid, name)), schema);
}

/** Does nothing unless `uid` is the open user, so that a late write cannot outlive a sign-out. */
export async function writeUserValue(uid: string | null, name: string, data: unknown) {
  if (uid === null || uid !== activeUid) return;
  const key = getUserStorageKey(uid, name);
  const text = serializeStoredValue(data);
  if (storedValues.get(key) === text) return;
  storedValues.set(key, text);
  await AsyncStorage.setItem(key, text);
}

/**
 * Creates a zustand store of plain data that survives a restart, belongs to the signed-in user and
 * is erased on sign-out. It is loaded before any screen renders.
 */
export function createUserStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initialState: State,
) {
  const readState = () => readUserValue(name, schema) ?? initialState;
  const useStore = create<State>(readState);

  storeLoaders.add(() => useStore.setState(readState(), true));
  useStore.subscribe((state) => void writeUserValue(activeUid, name, state));
  return useStore;
}
