import type { Appointment } from '../appointments/appointment';
import { getShopLocale, type Language, type Shop } from '../shop/shop';
import { createTimeFormatter } from '../time/time-formatter';
import { toDate } from '../time/time-zone';
import type { MemberAlert } from './member-alert';
import type { CustomerMessage } from './notification-log';
import { ar } from './templates/ar';
import { en } from './templates/en';
import { fr } from './templates/fr';
import type { MessageTemplates } from './templates/message-templates';

const TEMPLATES: Record<Language, MessageTemplates> = { en, fr, ar };

type MessageShop = Pick<Shop, 'name' | 'language' | 'country' | 'timezone' | 'phone' | 'address'>;

export interface MessageContent extends Pick<CustomerMessage, 'kind' | 'start' | 'appointment_count'> {
  workerName: string;
  /** The customer's private link, or null when there is none. */
  link: string | null;
}

export interface RenderedMessage {
  sms: string;
  email: { subject: string; text: string };
}

function formatStart(shop: MessageShop, start: number): { date: string; time: string } {
  const { formatDate, formatTime } = createTimeFormatter({ locale: getShopLocale(shop), timeZone: shop.timezone });
  // Intl's no-break spaces are outside the GSM alphabet, and would halve the characters per SMS.
  const time = formatTime(start).replace(/\s/g, ' ');
  return { date: formatDate(toDate(start, shop.timezone), 'medium'), time };
}

function renderStatement(shop: MessageShop, content: MessageContent): { subject: string; text: string } {
  const { kind, start, appointment_count: count, workerName } = content;
  const templates = TEMPLATES[shop.language];
  if (kind === 'portal_invite' || start === null) return templates.invitation;
  const { subject, single, series = single } = templates.appointment[kind];
  return { subject, text: (count > 1 ? series : single)({ ...formatStart(shop, start), worker: workerName, count }) };
}

/** Renders a message to a customer in the shop's language. */
export function renderCustomerMessage(shop: MessageShop, content: MessageContent): RenderedMessage {
  const { addLabel, linkLabel, phoneLabel } = TEMPLATES[shop.language];
  const { subject, text } = renderStatement(shop, content);
  const linkLine = content.link && addLabel(linkLabel, content.link);
  const phoneLine = shop.phone && addLabel(phoneLabel, shop.phone);
  const signature = [shop.name, shop.address, phoneLine].filter(Boolean).join('\n');
  return {
    sms: [addLabel(shop.name, text), linkLine ?? phoneLine].filter(Boolean).join('\n'),
    email: { subject: addLabel(shop.name, subject), text: [text, linkLine, signature].filter(Boolean).join('\n\n') },
  };
}

/** Renders a push message to the shop's members. */
export function renderMemberAlert(
  shop: MessageShop,
  alert: Pick<MemberAlert, 'kind' | 'start' | 'customer_name' | 'appointment_count'>,
  workerName: string,
): { title: string; body: string } {
  const { alertTitles, alertBody, walkIn } = TEMPLATES[shop.language];
  const count = alert.appointment_count;
  const body = alertBody(alert.customer_name ?? walkIn, {
    ...formatStart(shop, alert.start),
    worker: workerName,
    count,
  });
  return { title: `${alertTitles[alert.kind]} · ${shop.name}`, body: count > 1 ? `${body} (×${count})` : body };
}

/** The prefilled text of a WhatsApp chat, in the shop's language. */
export function createWhatsAppGreeting(shop: MessageShop, appointment: Pick<Appointment, 'start'> | null): string {
  const { greeting, greetingTopic } = TEMPLATES[shop.language];
  const opening = greeting(shop.name);
  return appointment ? `${opening} ${greetingTopic(formatStart(shop, appointment.start))}` : opening;
}
