import { DAY_MS, isRefusal, type DeliveryError } from '@chairday/domain';
import * as z from 'zod';
import type { ShopContext } from '../platform/dependencies';
import { sendEmail, type Email } from '../platform/mailer';
import { consumeRateLimits } from '../platform/rate-limit';
import { postToGateway } from './gateway';
import type { QueuedCustomerMessage } from './outbox';

export const ONLINE_SMS_PER_PHONE_PER_DAY = 10;
const ONLINE_SMS_PER_SHOP_PER_DAY = 500;

const mailerErrorSchema = z.object({ code: z.string().optional(), responseCode: z.number().optional() });

async function consumeOnlineSmsQuota(context: ShopContext, phone: string): Promise<boolean> {
  try {
    await consumeRateLimits(context, [
      { key: `online-sms-phone:${phone}`, maxCount: ONLINE_SMS_PER_PHONE_PER_DAY, windowMs: DAY_MS },
      { key: `online-sms-shop:${context.shop.id}`, maxCount: ONLINE_SMS_PER_SHOP_PER_DAY, windowMs: DAY_MS },
    ]);
    return true;
  } catch (error) {
    if (isRefusal(error, 'rate_limited')) return false;
    throw error;
  }
}

/** Every attempt for one message has the same idempotency key, so the gateway sends it once. */
export async function deliverSms(
  context: ShopContext,
  message: QueuedCustomerMessage,
  sms: { to: string; text: string },
): Promise<DeliveryError | null> {
  if (message.is_online && !(await consumeOnlineSmsQuota(context, sms.to))) return 'rate_limited';
  return postToGateway(context.settings, `${context.shop.id}_${message.id}`, { channel: 'sms', ...sms });
}

/** SMTP has no idempotency key. An earlier attempt may have sent the e-mail, so only the first one sends it. */
export async function deliverEmail(
  { settings }: ShopContext,
  message: QueuedCustomerMessage,
  email: Email,
): Promise<DeliveryError | null> {
  if (message.attempt_count > 1) return 'interrupted';
  if (settings.SMTP_URL === undefined || settings.MAIL_FROM === undefined) return 'not_configured';
  try {
    await sendEmail(settings, email);
    return null;
  } catch (error) {
    const { code, responseCode } = mailerErrorSchema.safeParse(error).data ?? {};
    if (responseCode !== undefined) return 'rejected';
    return code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
  }
}
