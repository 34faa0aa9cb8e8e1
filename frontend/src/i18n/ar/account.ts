import type { account as source } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof source> = {
  title: 'الحساب',
  roles: { owner: 'المالك', manager: 'مدير' },
  roleAt: '{{role}} · {{name}}',
  preferences: 'التفضيلات',
  shops: 'الصالونات',
  language: 'اللغة',
  languageRestart: 'يُعاد تشغيل التطبيق عند التبديل من العربية أو إليها.',
  followPhone: 'مثل الهاتف',
  theme: { title: 'المظهر', light: 'فاتح', dark: 'داكن' },
  switchShop: 'تبديل الصالون أو إضافة آخر',
  switchShopHint: 'صالوناتك ودعواتك',
  cannotBeUndone: 'لا يمكنك التراجع عن هذا. هل تتابع؟',
  password: {
    title: 'تعيين كلمة مرور',
    hint: 'ادخل دون انتظار رمز',
    explanation: 'تحل محل أي كلمة مرور سابقة. تبقى رموز البريد صالحة للدخول.',
    label: 'كلمة المرور الجديدة',
    save: 'حفظ كلمة المرور',
    confirmTitle: 'أكّد هويتك',
    saved: 'حُفظت كلمة المرور',
  },
  leave: {
    action: 'مغادرة هذا الصالون',
    title: 'مغادرة {{name}}؟',
    message: 'تفقد الوصول فورًا. يمكن للمالك دعوتك من جديد.',
    confirm: 'مغادرة الصالون',
  },
  deleteShop: {
    action: 'حذف هذا الصالون',
    hint: 'لمغادرته فقط، انقل ملكيته من الأعضاء',
    title: 'حذف {{name}}؟',
    message: 'تُمحى مواعيده وزبائنه ومبيعاته وقصصه نهائيًا. يفقد المديرون الوصول، ويتوقف رابط الحجز، ولا يُبلَّغ الزبائن.',
    typeName: 'اكتب «{{name}}» للتأكيد',
    confirm: 'حذف الصالون نهائيًا',
  },
  signOut: {
    action: 'تسجيل الخروج',
    pending: 'جارٍ تسجيل الخروج…',
    title: 'تسجيل الخروج؟',
    message: 'تتوقف التنبيهات، ويُمحى الجدول المحفوظ من هذا الهاتف.',
  },
  deleteAccount: {
    action: 'حذف الحساب',
    title: 'حذف حسابك؟',
    message: 'تغادر كل الصالونات ويُمحى حسابك نهائيًا. تحتفظ الصالونات بسجلاتها.',
    ownsShops: 'أنت مالك {{names}}. انقل ملكية كل صالون تملكه أو احذفه أولًا.',
    done: 'حُذف حسابك',
    hold: 'اضغط مطولًا لحذف الحساب',
  },
};
