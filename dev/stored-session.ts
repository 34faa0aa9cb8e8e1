/** The storage key and value with which the app opens `shopId` at launch, as on a phone that has opened it before. */
export function createStoredSession(userId: string, shopId: string): { name: string; value: string } {
  return {
    name: 'chairday.session',
    value: JSON.stringify({ state: { shopIdsByUser: { [userId]: shopId } }, version: 0 }),
  };
}
