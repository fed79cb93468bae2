export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

/** The horizontal margin of every screen. */
export const GUTTER = SPACING.xl;

export const RADII = { tag: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  row: 52,
  tabBar: 56,
  border: 1,
  borderThick: 2,
} as const;

export const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 44 } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;
