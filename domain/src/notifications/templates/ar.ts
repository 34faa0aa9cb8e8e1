import type { MessageTemplates } from './message-templates';

// A count follows "وعددها", so no noun has to agree with it.
export const ar: MessageTemplates = {
  appointment: {
    confirmed: {
      subject: 'تم تأكيد موعدك',
      single: ({ date, time, worker }) => `تم تأكيد موعدك يوم ${date} الساعة ${time} مع ${worker}.`,
      series: ({ date, time, worker, count }) =>
        `تم تأكيد مواعيدك وعددها ${count}. أولها يوم ${date} الساعة ${time} مع ${worker}.`,
    },
    rescheduled: {
      subject: 'تم تغيير موعدك',
      single: ({ date, time, worker }) => `أصبح موعدك يوم ${date} الساعة ${time} مع ${worker}.`,
      series: ({ date, time, worker, count }) =>
        `تم تغيير مواعيد لك وعددها ${count}. أصبح أولها يوم ${date} الساعة ${time} مع ${worker}.`,
    },
    cancelled: {
      subject: 'تم إلغاء موعدك',
      single: ({ date, time }) => `تم إلغاء موعدك يوم ${date} الساعة ${time}.`,
      series: ({ date, time, count }) => `تم إلغاء مواعيد لك وعددها ${count}، بدءًا من يوم ${date} الساعة ${time}.`,
    },
    reminder: {
      subject: 'تذكير بموعدك',
      single: ({ date, time, worker }) => `نذكّرك بموعدك يوم ${date} الساعة ${time} مع ${worker}.`,
    },
  },
  invitation: { subject: 'احجز عبر الإنترنت', text: 'يمكنك الآن الاطلاع على زياراتك والحجز عبر الإنترنت.' },
  // The left-to-right mark keeps the plus sign of a phone number before its digits.
  addLabel: (label, value) => `${label}: ${value.startsWith('+') ? '\u200e' : ''}${value}`,
  linkLabel: 'رابطك الخاص',
  phoneLabel: 'اتصل بنا',
  greeting: (shop) => `مرحبًا، معك ${shop}.`,
  greetingTopic: ({ date, time }) => `نراسلك بخصوص موعدك يوم ${date} الساعة ${time}.`,
  alertTitles: {
    booked: 'حجز جديد',
    requested: 'حجز بانتظار التأكيد',
    rescheduled: 'تم نقل حجز',
    cancelled: 'تم إلغاء حجز',
  },
  alertBody: (customer, { date, time, worker }) => `${customer}، ${date} الساعة ${time} مع ${worker}`,
  walkIn: 'بلا موعد',
};
