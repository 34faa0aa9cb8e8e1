import type { booking as source } from '../en/booking';
import type { Translation } from '../translation';

export const booking: Translation<typeof source> = {
  refusals: {
    slot_taken: 'حُجز هذا الوقت للتو',
    rule_broken: 'هذا الوقت لم يعد متاحًا.',
    worker_inactive: 'هذا العامل لم يعد نشطًا.',
    service_not_assigned: 'هذا العامل لا يقدّم كل الخدمات المختارة.',
    past_midnight: 'يجب أن ينتهي الموعد قبل منتصف الليل.',
    service_unavailable: 'إحدى هذه الخدمات لم تعد متاحة.',
    status_final: 'هذا الموعد مغلق بالفعل.',
    invalid_transition: 'أكّد هذا الموعد أولًا.',
    not_started: 'لم يبدأ هذا الموعد بعد.',
    undo_unavailable: 'لم يعد التراجع ممكنًا.',
  },
};
