import type { team as source } from '../en/team';
import type { Translation } from '../translation';

export const team: Translation<typeof source> = {
  title: 'الفريق',
  addWorker: 'إضافة عامل',
  empty: {
    title: 'أضف أول عامل',
    message: 'كل من يستقبل المواعيد، وأنت منهم.',
  },
  active: 'نشط',
  inactive: 'غير نشط',
  away: 'غائب',
  status: {
    today: 'اليوم {{hours}}',
    offToday: 'راحة اليوم',
    away: 'غياب: {{dates}}',
    noServices: 'لا خدمات مسندة',
  },
  form: {
    newTitle: 'عامل جديد',
    editTitle: 'تعديل العامل',
    name: 'الاسم',
    phone: 'الهاتف (اختياري)',
    hours: 'ساعات الأسبوع',
    services: 'الخدمات',
    noServices: 'لا خدمات في القائمة بعد. يمكن إسناد كل خدمة تضيفها إلى هذا العامل.',
    limits: 'حدود الحجز',
    maxPerDay: 'أقصى عدد مواعيد في اليوم',
    maxPerDayHint: 'اتركه فارغًا لعدم التحديد',
    minNotice: 'أقل مهلة للحجز',
    minNoticeHint: 'المدة اللازمة بين الحجز وبداية الموعد',
    minutes: 'د',
    commission: 'العمولة',
    serviceCommission: 'على الخدمات',
    productCommission: 'على المنتجات',
    saved: 'تم حفظ بيانات {{name}}',
  },
  absences: {
    title: 'الغياب',
    add: 'إضافة غياب',
    hint: 'يوم راحة أو إجازة أو مرض',
  },
  activation: {
    deactivate: 'تعطيل {{name}}',
    reactivate: 'إعادة تفعيل {{name}}',
    hint: 'لا يمكن الحجز مع عامل غير نشط. يبقى سجله وإحصاءاته.',
    deactivated: 'لم يعد الحجز مع {{name}} ممكنًا',
    reactivated: 'أصبح الحجز مع {{name}} ممكنًا من جديد',
  },
  refusals: {
    worker_has_appointments: 'انقل مواعيده القادمة أو ألغها أولًا.',
  },
};
