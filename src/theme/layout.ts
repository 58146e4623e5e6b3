export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { small: 6, field: 12, tile: 18, card: 22, sheet: 28, full: 999 };

export const sizes = {
  gutter: 20,
  touchTarget: 44,
  button: 50,
  tabBar: 62,
  /** Content is centred at this width on a tablet. */
  maxContentWidth: 680,
};
