import type { ColorName } from '../../theme';

/** Fill and text pairs that reach a contrast of 4.5 in both themes. */
export const TONES = {
  accent: { fill: 'accentMuted', text: 'accentText' },
  neutral: { fill: 'surfaceMuted', text: 'textSecondary' },
  warning: { fill: 'warningMuted', text: 'warning' },
  danger: { fill: 'dangerMuted', text: 'danger' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;
