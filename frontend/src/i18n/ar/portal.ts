import type { portal as source } from '../en/portal';
import type { Translation } from '../translation';

export const portal: Translation<typeof source> = {
  access: {
    title: 'رابط حجز شخصي',
    disabledHint: 'يرسل رسالة نصية فيها رابط لمواعيده',
    enabledHint: 'يمكنه رؤية مواعيده والحجز من جديد',
    needsPhone: 'أضف رقم هاتف أولًا',
    invited: 'الرابط في طريقه برسالة نصية',
    revoked: 'لم يعد رابطه يعمل',
  },
  link: {
    title: 'صفحة الحجز',
    hint: 'يمسح الزبائن هذا الرمز للحجز. ضعه عند الصندوق أو على الباب.',
    showCode: 'عرض رمز QR',
    code: 'رمز QR لصفحة الحجز',
    share: 'مشاركة رابط الحجز',
    shareText: 'احجز في {{shopName}}: {{url}}',
    copy: 'نسخ الرابط',
    copied: 'تم نسخ الرابط',
    preview: 'معاينة',
    bookingOff: 'الحجز عبر الإنترنت متوقف، لذا تعرض الصفحة صالونك فقط.',
  },
};
