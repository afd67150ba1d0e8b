export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 12,
  xl: 16,
  "2xl": 20,
  "3xl": 24,
  "4xl": 32,
  "5xl": 40
} as const;

export const radius = {
  sm: 6,
  md: 8,
  lg: 10,
  xl: 12,
  "2xl": 16,
  "3xl": 20,
  full: 999
} as const;

export const PAGE_GUTTER = spacing.xl;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const ANIMATION_DURATION_MS = 200;

/** The `hitSlop` that extends a control of `size` to the minimum touch size. */
export function getHitSlop(size: number) {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
