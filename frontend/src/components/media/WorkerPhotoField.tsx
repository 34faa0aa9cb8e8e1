import type { ReactNode } from 'react';

// PLACEHOLDER
export function WorkerPhotoField(_props: {
  name: string;
  value: string | null;
  onChange: (photoUrl: string | null) => void;
}): ReactNode {
  return null;
}
