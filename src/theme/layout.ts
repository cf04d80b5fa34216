export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { small: 8, medium: 12, card: 16, sheet: 28, full: 999 } as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  raised: '0px 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0px 6px 24px rgba(0, 0, 0, 0.2)',
} as const;

export const SCREEN_MARGIN = 16;
export const SHEET_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 60;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const SHORT_LAYOUT_MAX_HEIGHT = 500;
export const MAX_SHEET_WIDTH = 520;
export const MAX_CONTENT_WIDTH = 720;
export const DISABLED_OPACITY = 0.38;
export const SHEET_ANIMATION_MS = 250;
