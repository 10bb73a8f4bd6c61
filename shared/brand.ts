/** The light palette. Emails, link pages and the poster use it too. */
export const LIGHT_COLORS = {
  primary: "#4A7C59",
  onPrimary: "#FFFFFF",
  primaryText: "#3D6B4A",
  /** Never a text color. */
  highlight: "#8FBF6A",
  background: "#F8FAF7",
  card: "#FFFFFF",
  fill: "#EEF5E8",
  text: "#111827",
  textSecondary: "#5B6470",
  divider: "#E5EDE8",
  chipBorder: "#D2DDD6",
  inputBorder: "#7F8F86",
  neutralFill: "#E6E9EA",
  success: "#166534",
  warning: "#92400E",
  warningFill: "#FEF3C7",
  danger: "#B91C1C",
  dangerFill: "#FEE9E7",
  backdrop: "#00000080",
  /** The remaining colors are used on the forest gradient and are the same in both themes. */
  forest: "#1A3A28",
  onForest: "#FFFFFF",
  onForestSecondary: "#DCE9DF",
  onForestAccent: "#C6E8A8",
  onForestFill: "#FFFFFF24",
  leaf: "#A8D485",
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  primary: "#6AAF80",
  onPrimary: "#0D1B2A",
  primaryText: "#6AAF80",
  highlight: "#A8D485",
  background: "#0D1B2A",
  card: "#152233",
  fill: "#1C2E42",
  text: "#EEF2F0",
  textSecondary: "#8FA3A0",
  divider: "#243547",
  chipBorder: "#374B61",
  inputBorder: "#64788C",
  neutralFill: "#243547",
  success: "#4ADE80",
  warning: "#FBBF24",
  warningFill: "#3A3020",
  danger: "#F87171",
  dangerFill: "#3B2430",
  backdrop: "#000000A6",
};

export const FOREST_GRADIENT = ["#1A3A28", "#2D5A3D", "#3D6B4A"] as const;

/** The two paths of the logo, in a 64 by 64 view box. */
export const LOGO_PATHS = {
  leaf: "M10 54V32C10 19 20 10 33 10H54V31C54 44 45 54 32 54Z",
  clockHands: "M32 20V32L23 41",
};

/** The logo as markup, for link pages and the poster. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="30" height="30" viewBox="10 10 44 44" aria-hidden="true">
  <path d="${LOGO_PATHS.leaf}" fill="${LIGHT_COLORS.leaf}"/>
  <path d="${LOGO_PATHS.clockHands}" fill="none" stroke="${LIGHT_COLORS.forest}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;
