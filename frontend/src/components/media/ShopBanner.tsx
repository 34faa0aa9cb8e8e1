import type { ReactNode } from 'react';

// PLACEHOLDER
export function ShopBanner(_props: { bannerUrl: string | null; height: number }): ReactNode {
  return null;
}
