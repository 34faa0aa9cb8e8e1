export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 8, input: 14, card: 16, sheet: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 180;

export const SHADOWS = {
  card: '0 1px 2px rgba(11, 14, 20, 0.05)',
  floating: '0 6px 18px rgba(11, 14, 20, 0.25)',
} as const;
