export const DEMO_CATEGORIES = [
  { id: 'haircuts', kind: 'service', name: 'Haircuts' },
  { id: 'beard', kind: 'service', name: 'Beard and shave' },
  { id: 'colour', kind: 'service', name: 'Colour and care' },
  { id: 'styling', kind: 'product', name: 'Styling' },
  { id: 'beard-care', kind: 'product', name: 'Beard care' },
] as const;

export const DEMO_SERVICES = [
  { id: 'classic-cut', category_id: 'haircuts', name: 'Classic cut', duration_min: 30, price_minor: 2600 },
  { id: 'skin-fade', category_id: 'haircuts', name: 'Skin fade', duration_min: 45, price_minor: 3200 },
  { id: 'cut-and-beard', category_id: 'haircuts', name: 'Cut and beard', duration_min: 45, price_minor: 3900 },
  { id: 'scissor-cut', category_id: 'haircuts', name: 'Scissor cut', duration_min: 45, price_minor: 3600 },
  { id: 'buzz-cut', category_id: 'haircuts', name: 'Buzz cut', duration_min: 15, price_minor: 1700 },
  { id: 'kids-cut', category_id: 'haircuts', name: 'Kids cut', duration_min: 30, price_minor: 1800 },
  { id: 'beard-trim', category_id: 'beard', name: 'Beard trim', duration_min: 15, price_minor: 1500 },
  { id: 'beard-shape', category_id: 'beard', name: 'Beard shape-up', duration_min: 30, price_minor: 2200 },
  { id: 'hot-towel-shave', category_id: 'beard', name: 'Hot towel shave', duration_min: 45, price_minor: 2800 },
  { id: 'colour', category_id: 'colour', name: 'Colour', duration_min: 60, price_minor: 5400 },
  { id: 'grey-blending', category_id: 'colour', name: 'Grey blending', duration_min: 30, price_minor: 2900 },
  { id: 'blow-dry', category_id: 'colour', name: 'Blow-dry', duration_min: 30, price_minor: 2400 },
] as const;

export type DemoServiceId = (typeof DEMO_SERVICES)[number]['id'];

export const DEMO_PRODUCTS = [
  { id: 'matte-clay', category_id: 'styling', name: 'Matte clay', price_minor: 1600, stock_note: null },
  { id: 'pomade', category_id: 'styling', name: 'Classic pomade', price_minor: 1500, stock_note: '3 left' },
  { id: 'salt-spray', category_id: 'styling', name: 'Sea salt spray', price_minor: 1400, stock_note: null },
  { id: 'beard-oil', category_id: 'beard-care', name: 'Beard oil', price_minor: 1800, stock_note: null },
  {
    id: 'beard-balm',
    category_id: 'beard-care',
    name: 'Beard balm',
    price_minor: 1700,
    stock_note: 'Delivery on Friday',
  },
  { id: 'aftershave', category_id: 'beard-care', name: 'Aftershave tonic', price_minor: 2100, stock_note: null },
] as const;
