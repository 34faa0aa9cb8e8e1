import {
  parseStoredDocument,
  Refusal,
  SHOP_COLLECTION_SCHEMAS,
  shopSchema,
  type Shop,
  type ShopCollectionName,
  type ShopDocuments,
} from '@chairday/domain';
import {
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreDataConverter,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import type * as z from 'zod';

const INSTANT_FIELD_PATTERN = /^(start|end|.+_at)$/;

export interface ShopScope {
  db: Firestore;
  shop: Pick<Shop, 'id'>;
}

function encodeValue(key: string, value: unknown): unknown {
  if (typeof value === 'number' && INSTANT_FIELD_PATTERN.test(key)) return Timestamp.fromMillis(value);
  if (Array.isArray(value)) return value.map((item) => encodeValue('', item));
  const isPlainObject = typeof value === 'object' && value !== null && value.constructor.name === 'Object';
  return isPlainObject ? encodeFields(value) : value;
}

/**
 * Converts numbers named `start`, `end` or `*_at` to timestamps.
 * Typed collections apply it in `set` and `create`; `update` bypasses converters, so its fields need this call.
 */
export function encodeFields(fields: object): DocumentData {
  return Object.fromEntries(Object.entries(fields).map(([key, value]) => [key, encodeValue(key, value)]));
}

/** Encodes on write, and validates with `schema` on read. */
export function createConverter<Value extends object>(schema: z.ZodType<Value>): FirestoreDataConverter<Value> {
  return {
    toFirestore: (value: object) => encodeFields(value),
    fromFirestore: (snapshot) => parseStoredDocument(schema, snapshot),
  };
}

export function getShopsCollection(db: Firestore): CollectionReference<Shop> {
  return db.collection('shops').withConverter(createConverter(shopSchema));
}

export function getShopCollection<Name extends ShopCollectionName>(
  { db, shop }: ShopScope,
  name: Name,
): CollectionReference<ShopDocuments[Name]> {
  return db.collection(`shops/${shop.id}/${name}`).withConverter(createConverter(SHOP_COLLECTION_SCHEMAS[name]));
}

export function listData<Value>(snapshot: QuerySnapshot<Value>): Value[] {
  return snapshot.docs.map((document) => document.data());
}

/** Throws `not_found` when the document does not exist. */
export function getRequiredData<Value>(snapshot: DocumentSnapshot<Value>): Value {
  const data = snapshot.data();
  if (data === undefined) throw new Refusal('not_found', `${snapshot.ref.parent.id}/${snapshot.id} does not exist`);
  return data;
}

/** Reads the documents `ids` in one request, in that order. `getAll` rejects an empty list. */
export async function readSnapshots<Value>(
  transaction: Transaction,
  collection: CollectionReference<Value>,
  ids: readonly string[],
): Promise<DocumentSnapshot<Value>[]> {
  const references: DocumentReference<Value>[] = ids.map((id) => collection.doc(id));
  return references.length === 0 ? [] : transaction.getAll(...references);
}

/** Throws `not_found` when one of the documents `ids` does not exist. */
export async function readRequiredDocuments<Value>(
  transaction: Transaction,
  collection: CollectionReference<Value>,
  ids: readonly string[],
): Promise<Value[]> {
  return (await readSnapshots(transaction, collection, ids)).map(getRequiredData);
}

/** Whether `error` is a gRPC error of the Firestore client with one of `codes`. */
export function hasGrpcCode(error: unknown, ...codes: number[]): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && codes.some((code) => code === error.code);
}
