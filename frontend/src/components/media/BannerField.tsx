import type { ReactNode } from 'react';

// PLACEHOLDER
export function BannerField(_props: { value: string | null; onChange: (bannerUrl: string | null) => void }): ReactNode {
  return null;
}
