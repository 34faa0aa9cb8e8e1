import { composeMessageOperation, resolveFailedMessageOperation, retryMessageOperation } from '@chairday/domain';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createShopCallable } from '../platform/callable';
import { createDependencies } from '../platform/dependencies';
import type { SecretName } from '../platform/settings';
import { dispatchOutbox, readShopContext } from './dispatch-outbox';
import { handleComposeMessage, handleResolveFailedMessage, handleRetryMessage } from './failed-messages';
import { rescheduleReminders } from './reminders';
import { sendDueMessages } from './send-due-messages';

const secrets: SecretName[] = ['SMTP_URL', 'GATEWAY_TOKEN'];
const DELIVERY_OPTIONS = { secrets, timeoutSeconds: 300 };

export const deliverOutboxEntry = onDocumentCreated(
  { ...DELIVERY_OPTIONS, document: 'shops/{shopId}/outbox/{entryId}' },
  (event) => dispatchOutbox(createDependencies, event.params.shopId),
);

export const deliverDueMessages = onSchedule({ ...DELIVERY_OPTIONS, schedule: 'every 1 minutes' }, () =>
  sendDueMessages(createDependencies),
);

export const applyReminderSetting = onDocumentUpdated('shops/{shopId}', async ({ data, params }) => {
  if (data?.before.get('reminder_hours') === data?.after.get('reminder_hours')) return;
  const context = await readShopContext(createDependencies(), params.shopId);
  if (context) await rescheduleReminders(context);
});

export const retryMessage = createShopCallable(retryMessageOperation, handleRetryMessage, { secrets });
export const composeMessage = createShopCallable(composeMessageOperation, handleComposeMessage);
export const resolveFailedMessage = createShopCallable(resolveFailedMessageOperation, handleResolveFailedMessage);
