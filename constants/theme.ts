import { DARK_COLORS, LIGHT_COLORS } from "@/shared/brand";

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export interface Theme {
  name: "light" | "dark";
  colors: Colors;
  /** The hexadecimal alpha that turns a staff colour into its tint: `${colour}${tintAlpha}`. */
  tintAlpha: string;
}

export const THEMES: Record<Theme["name"], Theme> = {
  light: { name: "light", colors: LIGHT_COLORS, tintAlpha: "26" },
  dark: { name: "dark", colors: DARK_COLORS, tintAlpha: "42" },
};

/** The pairs of foreground and background that badges, notices and icon tiles use. */
export const TONES = {
  primary: { foreground: "primaryText", background: "fill" },
  success: { foreground: "success", background: "fill" },
  warning: { foreground: "warning", background: "warningFill" },
  danger: { foreground: "danger", background: "dangerFill" },
  neutral: { foreground: "textSecondary", background: "neutralFill" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold", bold: "Inter_700Bold" };

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14 },
};

export const SPACING = { page: 18, card: 14, gap: 12, smallGap: 8 };
export const RADII = { block: 6, input: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 };
export const SIZES = { button: 52, input: 48, touchTarget: 44, maxContentWidth: 600 };

/** Only elements that float above the page have a shadow. */
export const FLOATING_SHADOW = "0 6px 18px #00000033";
