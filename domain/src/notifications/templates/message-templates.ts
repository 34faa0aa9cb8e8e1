import type { MemberAlertKind } from '../member-alert';
import type { MessageKind } from '../notification-log';

interface AppointmentValues {
  date: string;
  time: string;
  worker: string;
  count: number;
}

interface AppointmentTemplate {
  subject: string;
  single: (values: AppointmentValues) => string;
  series?: (values: AppointmentValues) => string;
}

/** The texts of one language. No message to a customer takes a value that a guest can type. */
export interface MessageTemplates {
  appointment: Record<Exclude<MessageKind, 'portal_invite'>, AppointmentTemplate>;
  invitation: { subject: string; text: string };
  addLabel: (label: string, value: string) => string;
  linkLabel: string;
  phoneLabel: string;
  greeting: (shop: string) => string;
  greetingTopic: (values: Pick<AppointmentValues, 'date' | 'time'>) => string;
  alertTitles: Record<MemberAlertKind, string>;
  alertBody: (customer: string, values: AppointmentValues) => string;
  walkIn: string;
}
