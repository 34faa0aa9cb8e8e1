import { renderMemberAlert } from '@chairday/domain';
import { warn } from 'firebase-functions/logger';
import type { ShopContext } from '../platform/dependencies';
import { getShopCollection } from '../platform/firestore';
import { postToGateway } from './gateway';
import { readWorkerName } from './message-subject';
import { getMessageCollection, MAX_ATTEMPT_COUNT, type QueuedAlert } from './outbox';

async function sendPush(context: ShopContext, message: QueuedAlert): Promise<void> {
  const { shop, settings } = context;
  const [alertSnapshot, memberSnapshot] = await Promise.all([
    getShopCollection(context, 'member_alerts').doc(message.alert_id).get(),
    getShopCollection(context, 'members').doc(message.user_id).get(),
  ]);
  const alert = alertSnapshot.data();
  const to = memberSnapshot.data()?.push_token;
  if (!alert || !to) return;

  const error = await postToGateway(settings, `${shop.id}_${message.id}`, {
    channel: 'push',
    to,
    ...renderMemberAlert(shop, alert, await readWorkerName(context, alert.worker_id)),
    data: { shop_id: shop.id, appointment_id: alert.appointment_id },
  });
  if (error) warn('A push message was not delivered', { shop_id: shop.id, alert_id: alert.id, error });
}

/** Sends a leased push message. A failed one is not repeated: the alert is under the app's bell either way. */
export async function deliverMemberAlert(context: ShopContext, message: QueuedAlert): Promise<void> {
  if (message.attempt_count <= MAX_ATTEMPT_COUNT) await sendPush(context, message);
  await getMessageCollection(context).doc(message.id).delete();
}
