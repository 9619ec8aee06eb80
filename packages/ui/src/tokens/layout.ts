/** Each key is a multiple of the 4-point grid: `SPACING[4]` is 16. */
export const SPACING = {
  1: 4,
  2: 8,
  3: 12,
  4: 16,
  5: 20,
  6: 24,
  8: 32,
  10: 40,
  12: 48,
  16: 64,
} as const;

export const RADIUS = { control: 12, card: 16, sheet: 32, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 48,
  openButton: 80,
  openButtonLarge: 168,
  iconSmall: 14,
  icon: 20,
  iconLarge: 24,
  iconStroke: 1.5,
  maxContentWidth: 640,
} as const;

export const MOTION = {
  shortMs: 150,
  mediumMs: 250,
  longMs: 400,
  bezierPoints: [0.4, 0, 0.2, 1],
  pressedScale: 0.97,
} as const;

export const OPACITY = { pressed: 0.85, disabled: 0.45 } as const;
