import * as z from 'zod';
import { applyPercent } from '../money/money';
import { LIMITS } from '../platform/limits';
import type { Language } from '../shop/shop';

const PRICE_SIGNIFICANT_DIGITS = 2;

export const suggestedServiceKeySchema = z.enum([
  'haircut',
  'skin-fade',
  'buzz-cut',
  'kids-cut',
  'beard-trim',
  'hot-towel-shave',
  'cut-and-beard',
  'blow-dry',
  'colour',
]);
export type SuggestedServiceKey = z.output<typeof suggestedServiceKeySchema>;

export const SUGGESTED_CATEGORIES = {
  hair: { en: 'Hair', fr: 'Cheveux', ar: 'الشعر' },
  beard: { en: 'Beard', fr: 'Barbe', ar: 'اللحية' },
  styling: { en: 'Colour and styling', fr: 'Couleur et coiffage', ar: 'الصبغة والتصفيف' },
} satisfies Record<string, Record<Language, string>>;

interface SuggestedService {
  category: keyof typeof SUGGESTED_CATEGORIES;
  names: Record<Language, string>;
  durationMin: number;
  /** The price relative to a haircut, which makes the menu independent of currency and price level. */
  pricePercent: number;
}

export const SUGGESTED_SERVICES: Record<SuggestedServiceKey, SuggestedService> = {
  haircut: {
    category: 'hair',
    names: { en: 'Haircut', fr: 'Coupe', ar: 'قص الشعر' },
    durationMin: 30,
    pricePercent: 100,
  },
  'skin-fade': {
    category: 'hair',
    names: { en: 'Skin fade', fr: 'Dégradé à blanc', ar: 'قصة متدرجة' },
    durationMin: 45,
    pricePercent: 120,
  },
  'buzz-cut': {
    category: 'hair',
    names: { en: 'Buzz cut', fr: 'Coupe tondeuse', ar: 'حلاقة بالماكينة' },
    durationMin: 15,
    pricePercent: 60,
  },
  'kids-cut': {
    category: 'hair',
    names: { en: 'Kids cut', fr: 'Coupe enfant', ar: 'قص شعر الأطفال' },
    durationMin: 30,
    pricePercent: 70,
  },
  'beard-trim': {
    category: 'beard',
    names: { en: 'Beard trim', fr: 'Taille de barbe', ar: 'تهذيب اللحية' },
    durationMin: 15,
    pricePercent: 60,
  },
  'hot-towel-shave': {
    category: 'beard',
    names: { en: 'Hot towel shave', fr: 'Rasage à l’ancienne', ar: 'حلاقة بالمنشفة الساخنة' },
    durationMin: 30,
    pricePercent: 100,
  },
  'cut-and-beard': {
    category: 'beard',
    names: { en: 'Cut and beard', fr: 'Coupe et barbe', ar: 'قص الشعر واللحية' },
    durationMin: 45,
    pricePercent: 150,
  },
  'blow-dry': {
    category: 'styling',
    names: { en: 'Wash and blow-dry', fr: 'Shampoing et brushing', ar: 'غسل وتجفيف' },
    durationMin: 30,
    pricePercent: 80,
  },
  colour: {
    category: 'styling',
    names: { en: 'Colour', fr: 'Coloration', ar: 'صبغة' },
    durationMin: 90,
    pricePercent: 240,
  },
};

/** A price derived from `haircutPriceMinor` is rounded to two significant digits. */
export function getSuggestedPrice(key: SuggestedServiceKey, haircutPriceMinor: number): number {
  const { pricePercent } = SUGGESTED_SERVICES[key];
  if (pricePercent === 100) return haircutPriceMinor;
  const priceMinor = Number(applyPercent(haircutPriceMinor, pricePercent).toPrecision(PRICE_SIGNIFICANT_DIGITS));
  return Math.min(priceMinor, LIMITS.amountMinor);
}
