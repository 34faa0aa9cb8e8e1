import {
  getDatesInterval,
  parseStoredDocument,
  SHOP_COLLECTION_SCHEMAS,
  type Appointment,
  type ShopCollectionName,
  type ShopDocuments,
} from '@chairday/domain';
import type { QueryClient } from '@tanstack/react-query';
import {
  collection,
  disableNetwork,
  enableNetwork,
  onSnapshot,
  query,
  where,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import { getDatesKey, selectLatest, mergeAppointments } from '../appointment-cache';
import { getShopQueryKey, type ShopScope } from '../shop-scope';

interface ListenerCallbacks<Document> {
  /** Receives every matching document, on each snapshot that the server has confirmed. */
  onDocuments: (documents: Document[]) => void;
  /** Called when the snapshots turn `fromCache`, and when the listener fails. */
  onDisconnect?: () => void;
  onPermissionError?: () => void;
}

function listenToDocuments<Name extends ShopCollectionName>(
  { firebase, shopId }: ShopScope,
  name: Name,
  constraints: QueryConstraint[],
  { onDocuments, onDisconnect, onPermissionError }: ListenerCallbacks<ShopDocuments[Name]>,
): Unsubscribe {
  const documentsById = new Map<string, ShopDocuments[Name]>();
  let hasSynced = false;
  return onSnapshot(
    query(collection(firebase.firestore, 'shops', shopId, name), ...constraints),
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type === 'removed') documentsById.delete(doc.id);
        else documentsById.set(doc.id, parseStoredDocument(SHOP_COLLECTION_SCHEMAS[name], doc));
      }
      // A new listener's first snapshot can come from the cache on a working connection too.
      if (snapshot.metadata.fromCache) return hasSynced ? onDisconnect?.() : undefined;
      hasSynced = true;
      onDocuments([...documentsById.values()]);
    },
    (error) => {
      if (error.code === 'permission-denied') onPermissionError?.();
      onDisconnect?.();
    },
  );
}

/** Listens to the shop's appointments, of any date, with an `updated_at` later than `after`. */
export function listenToChanges(scope: ShopScope, after: Date, callbacks: ListenerCallbacks<Appointment>): Unsubscribe {
  return listenToDocuments(scope, 'appointments', [where('updated_at', '>', after)], callbacks);
}

/** Writes the appointments and blocks of `date` into the query cache as they change. */
export function listenToDate(queryClient: QueryClient, scope: ShopScope, date: string, timeZone: string): Unsubscribe {
  const { start, end } = getDatesInterval(date, date, timeZone);
  const stopAppointments = listenToDocuments(scope, 'appointments', [where('date', '==', date)], {
    onDocuments: (appointments) =>
      queryClient.setQueryData<Appointment[]>(getDatesKey(scope, date, date), (cached = []) => {
        // The cached copy wins a tie, which keeps an optimistic update.
        const cachedById = new Map(cached.map((item) => [item.id, item]));
        const latest = appointments.map((item) => selectLatest(item, cachedById.get(item.id) ?? item));
        return mergeAppointments([], latest, date, date);
      }),
  });
  const blockConstraints = [where('end', '>', new Date(start)), where('start', '<', new Date(end))];
  const stopBlocks = listenToDocuments(scope, 'time_blocks', blockConstraints, {
    onDocuments: (blocks) => queryClient.setQueryData(getShopQueryKey(scope, 'time_blocks', date, date), blocks),
  });
  return () => {
    stopAppointments();
    stopBlocks();
  };
}

/** Closes the listeners' stream and opens a new one, without waiting for the SDK's own backoff. */
export async function restartStream({ firebase }: ShopScope): Promise<void> {
  // The SDK queues both calls in order, so the network is never left disabled.
  await Promise.all([disableNetwork(firebase.firestore), enableNetwork(firebase.firestore)]);
}
