import type { media as source } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof source> = {
  stories: {
    title: 'القصص',
    add: 'إضافة صور أو فيديو',
    hint: 'تظهر بهذا الترتيب في صفحة الحجز. اضغط مطولًا واسحب لإعادة الترتيب.',
    full: 'لديك {{limit}} قصة وهو الحد الأقصى. احذف واحدة لإضافة أخرى.',
    emptyTitle: 'اعرض أفضل أعمالك',
    emptyMessage: 'تظهر الصور ومقاطع الفيديو حتى 60 ثانية في صفحة الحجز.',
    position: {
      photo: 'صورة {{position}} من {{total}}',
      video: 'فيديو {{position}} من {{total}}',
    },
    options: 'خيارات {{label}}',
    moveFirst: 'نقل إلى البداية',
    moveEarlier: 'تقديم',
    moveLater: 'تأخير',
    deleteTitle: 'هل تريد حذف هذه القصة؟',
    deleteMessage: 'ستُزال من صفحة الحجز ولا يمكن استعادتها.',
    previous: 'القصة السابقة',
    next: 'القصة التالية',
    loadFailed: 'تعذّر تحميل هذه القصة. تحقق من اتصالك.',
  },
  upload: {
    waiting: 'في الانتظار',
    preparing: 'جارٍ التحضير',
    uploading: 'جارٍ الرفع',
    cancel: 'إلغاء الرفع',
    dismiss: 'تجاهل',
  },
  photo: {
    add: 'إضافة صورة',
    change: 'تغيير الصورة',
  },
  banner: {
    add: 'إضافة غلاف',
    change: 'تغيير الغلاف',
  },
  permission: {
    title: 'لا يمكن للتطبيق الوصول إلى صورك',
    message: 'اسمح بالوصول إلى الصور والفيديو من إعدادات الهاتف ثم أعد المحاولة.',
    openSettings: 'فتح الإعدادات',
  },
  refusals: {
    storage_not_configured: 'تخزين الصور والفيديو غير مُعدّ.',
    video_too_long: 'يجب ألا يتجاوز الفيديو 60 ثانية.',
    video_too_large: 'يجب ألا يتجاوز الفيديو 50 ميغابايت بعد الضغط.',
    media_unreadable: 'تعذّرت قراءة هذا الملف. اختر ملفًا آخر.',
    upload_failed: 'فشل الرفع.',
    upload_stalled: 'توقف الرفع عن التقدم.',
  },
};
