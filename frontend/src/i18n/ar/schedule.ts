import type { schedule as source } from '../en/schedule';
import type { Translation } from '../translation';

export const schedule: Translation<typeof source> = {
  connection: { connecting: 'جارٍ الاتصال', live: 'مباشر', polling: 'تحديث دوري', offline: 'غير متصل' },
  pickDate: '{{month}}، اختر تاريخًا',
  backToToday: 'العودة إلى اليوم',
  allWorkers: 'الكل',
  newAppointment: 'موعد جديد',
  blockTime: 'حجب وقت',
  addAbsence: 'إضافة غياب',
  editWorker: 'تعديل الساعات والخدمات',
  workerOptions: 'خيارات {{worker}}، {{summary}}',
  bookedShare: '{{percent}}٪ محجوز',
  dayOff: 'يوم راحة',
  away: 'غائب',
  blocked: 'محجوب',
  messageFailed: 'لم تصل الرسالة',
  dragHint: 'اضغط مطولًا واسحب لنقله.',
  emptyDay: 'لا حجوزات. اضغط مطولًا على وقت فارغ للإضافة.',
  moved: 'نُقل موعد {{name}} إلى {{time}} مع {{worker}}',
  filter: {
    title: 'تصفية حسب الحالة',
    standard: 'الكل عدا الملغاة',
    all: 'الكل مع الملغاة',
    clear: 'إزالة التصفية: {{filter}}',
    noMatches: 'لا مواعيد بهذه الحالة.',
  },
  search: {
    title: 'البحث عن موعد',
    field: 'اسم الزبون أو هاتفه',
    prompt: 'موعد مَن تبحث عنه؟',
    promptHint: 'اكتب الاسم أو آخر أربعة أرقام من الهاتف.',
    noMatches: 'لا مواعيد لهذا الزبون',
    upcoming: 'اليوم وما بعده',
    past: 'مواعيد سابقة',
  },
  noWorkers: {
    title: 'أضف أول عامل',
    message: 'لكل عامل عمود هنا يعرض ساعاته ومواعيده.',
    action: 'إضافة عامل',
  },
};
