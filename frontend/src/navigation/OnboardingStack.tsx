import type { ReactNode } from 'react';

// PLACEHOLDER
export function OnboardingStack(): ReactNode {
  return null;
}
