import {
  absenceSchema,
  addDays,
  appointmentSchema,
  memberSchema,
  serviceSchema,
  shopSchema,
  timeBlockSchema,
  toDate,
  workerSchema,
} from '@chairday/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import * as z from 'zod';
import type { Membership } from '../hooks/use-shop';
import { useConnectionStore } from '../stores/connection';
import { getDatesKey, getSelectionKey } from './appointment-cache';
import { getShopQueryKey } from './shop-scope';

const FORMAT_VERSION = 1;
const SAVE_DELAY_MS = 500;

const entrySchema = z.object({ parameters: z.array(z.string()) });

/** Each entry is one query: the resource and parameters of its key, and its data. */
const offlineCopySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  visible_date: z.string(),
  entries: z.array(
    z.discriminatedUnion('resource', [
      entrySchema.extend({ resource: z.literal('shop'), data: z.object({ shop: shopSchema, member: memberSchema }) }),
      entrySchema.extend({ resource: z.literal('workers'), data: z.array(workerSchema) }),
      entrySchema.extend({ resource: z.literal('services'), data: z.array(serviceSchema) }),
      entrySchema.extend({ resource: z.literal('appointments'), data: z.array(appointmentSchema) }),
      entrySchema.extend({ resource: z.literal('time_blocks'), data: z.array(timeBlockSchema) }),
      entrySchema.extend({ resource: z.literal('absences'), data: z.array(absenceSchema) }),
    ]),
  ),
});

export interface CopyOwner {
  userId: string;
  shopId: string;
}

/** By storage key. Erasing a copy stops its saver, which would otherwise write it again. */
const stopFunctions = new Map<string, () => void>();

function getStorageKey({ userId, shopId }: CopyOwner): string {
  return `chairday.offline-copy/${userId}/${shopId}`;
}

function listSavedKeys(owner: CopyOwner, today: string, visibleDate: string): QueryKey[] {
  const dates = new Set([today, addDays(today, 1), visibleDate]);
  return [
    ...(['shop', 'workers', 'services'] as const).map((resource) => getShopQueryKey(owner, resource)),
    ...['pending', 'unmarked', 'later'].map((name) => getSelectionKey(owner, name, today)),
    ...[...dates].flatMap((date) => [
      getDatesKey(owner, date, date),
      getShopQueryKey(owner, 'time_blocks', date, date),
      getShopQueryKey(owner, 'absences', date, date),
    ]),
  ];
}

/** Null while the shop itself is not loaded. */
function serializeCopy(queryClient: QueryClient, owner: CopyOwner, visibleDate: string | null): string | null {
  const membership = queryClient.getQueryData<Membership>(getShopQueryKey(owner, 'shop'));
  if (membership === undefined) return null;
  const today = toDate(Date.now(), membership.shop.timezone);
  const entries = listSavedKeys(owner, today, visibleDate ?? today)
    .map((key) => ({ resource: key[2], parameters: key.slice(3), data: queryClient.getQueryData(key) }))
    .filter((entry) => entry.data !== undefined);
  return JSON.stringify({ version: FORMAT_VERSION, visible_date: visibleDate ?? today, entries });
}

async function readCopy(owner: CopyOwner): Promise<z.output<typeof offlineCopySchema> | null> {
  try {
    const text = await AsyncStorage.getItem(getStorageKey(owner));
    return text === null ? null : offlineCopySchema.parse(JSON.parse(text));
  } catch {
    // A damaged copy, or one in another format, is replaced after the next load from the server.
    return null;
  }
}

/** Puts the stored copy into the query cache as stale data. Resolves with the last loaded date that it holds. */
export async function restoreOfflineCopy(queryClient: QueryClient, owner: CopyOwner): Promise<string | null> {
  const copy = await readCopy(owner);
  for (const { resource, parameters, data } of copy?.entries ?? []) {
    const queryKey = getShopQueryKey(owner, resource, ...parameters);
    if (queryClient.getQueryData(queryKey) === undefined) queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }
  return copy?.visible_date ?? null;
}

/** Saves the copy whenever its content changes. Returns a function that stops saving. */
export function startSavingOfflineCopy(
  queryClient: QueryClient,
  owner: CopyOwner,
  restoredDate: string | null,
): () => void {
  const storageKey = getStorageKey(owner);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let savedText: string | null = null;

  function saveCopy(): void {
    timer = undefined;
    const text = serializeCopy(queryClient, owner, useConnectionStore.getState().visibleDate ?? restoredDate);
    if (text === null || text === savedText) return;
    savedText = text;
    // After a failure, such as a full disk, the next change tries again.
    AsyncStorage.setItem(storageKey, text).catch(() => (savedText = null));
  }

  function scheduleSave(): void {
    timer ??= setTimeout(saveCopy, SAVE_DELAY_MS);
  }

  const unsubscribeFromStore = useConnectionStore.subscribe(scheduleSave);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') scheduleSave();
  });

  function stopSaving(): void {
    clearTimeout(timer);
    unsubscribeFromStore();
    unsubscribeFromCache();
    stopFunctions.delete(storageKey);
  }

  stopFunctions.set(storageKey, stopSaving);
  return stopSaving;
}

/** Erases the user's copy of one shop, or of all their shops. */
export async function eraseOfflineCopies(userId: string, shopId?: string): Promise<void> {
  const erasedKey = getStorageKey({ userId, shopId: shopId ?? '' });
  const isErased = (key: string): boolean => (shopId === undefined ? key.startsWith(erasedKey) : key === erasedKey);
  for (const [key, stopSaving] of stopFunctions) if (isErased(key)) stopSaving();
  const keys = (await AsyncStorage.getAllKeys()).filter(isErased);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
