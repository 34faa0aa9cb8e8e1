import {
  parseStoredDocument,
  Refusal,
  SHOP_COLLECTION_SCHEMAS,
  type ShopCollectionName,
  type ShopDocuments,
} from '@chairday/domain';
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  query,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import type * as z from 'zod';
import type { FirebaseClient } from './firebase-client';
import { awaitRequest } from './request-errors';
import type { ShopScope } from './shop-scope';

export const READ_TIMEOUT_MS = 10_000;

function createQuery({ firebase, shopId }: ShopScope, name: ShopCollectionName, constraints: QueryConstraint[]): Query {
  return query(collection(firebase.liteFirestore, 'shops', shopId, name), ...constraints);
}

/** Rejects with `not_found` when there is no document at `path`. */
export async function readDocumentAtPath<Value>(
  firebase: FirebaseClient,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const snapshot = await awaitRequest(getDoc(doc(firebase.liteFirestore, path)), READ_TIMEOUT_MS);
  if (!snapshot.exists()) throw new Refusal('not_found', `${path} does not exist`);
  return parseStoredDocument(schema, snapshot);
}

export function readDocument<Name extends ShopCollectionName>(
  scope: ShopScope,
  name: Name,
  id: string,
): Promise<ShopDocuments[Name]> {
  return readDocumentAtPath(scope.firebase, `shops/${scope.shopId}/${name}/${id}`, SHOP_COLLECTION_SCHEMAS[name]);
}

/** `constraints` come from `firebase/firestore/lite`. Compare an instant with `new Date(instant)`. */
export async function readDocuments<Name extends ShopCollectionName>(
  scope: ShopScope,
  name: Name,
  constraints: QueryConstraint[] = [],
  timeoutMs = READ_TIMEOUT_MS,
): Promise<ShopDocuments[Name][]> {
  const snapshot = await awaitRequest(getDocs(createQuery(scope, name, constraints)), timeoutMs);
  return snapshot.docs.map((document) => parseStoredDocument(SHOP_COLLECTION_SCHEMAS[name], document));
}

export async function countDocuments(
  scope: ShopScope,
  name: ShopCollectionName,
  constraints: QueryConstraint[] = [],
): Promise<number> {
  const snapshot = await awaitRequest(getCount(createQuery(scope, name, constraints)), READ_TIMEOUT_MS);
  return snapshot.data().count;
}
