export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { chip: 6, input: 10, button: 12, card: 16, sheet: 22, pill: 999 } as const;
/** Sized for gloves. */
export const SIZES = {
  touchTarget: 48,
  button: 52,
  iconTile: 44,
  icon: 22,
  smallIcon: 16,
} as const;
export const DURATIONS_MS = { short: 150, long: 250 } as const;
export const SHADOWS = {
  card: '0 1px 3px rgba(26, 26, 46, 0.10)',
  floating: '0 4px 16px rgba(26, 26, 46, 0.16)',
} as const;
