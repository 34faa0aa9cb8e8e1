import type { sales as source } from '../en/sales';
import type { Translation } from '../translation';

export const sales: Translation<typeof source> = {
  refusals: {
    already_paid: 'لهذا الموعد دفعة مسجلة بالفعل.',
    sale_voided: 'أُلغيت هذه الدفعة ولا يمكن تعديلها.',
    discount_too_large: 'الخصم أكبر من سعر الخدمات.',
    product_unavailable: '{{name}} لم يعد معروضًا للبيع. أزله للمتابعة.',
  },
};
