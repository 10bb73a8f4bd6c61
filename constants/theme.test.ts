import { describe, expect, it } from "vitest";
import { THEMES, TONES } from "./theme";

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS = [
  ...["text", "textSecondary", "primaryText", "danger", "warning"].flatMap((foreground) =>
    ["background", "card", "fill"].map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  { foreground: "onPrimary", background: "primary" },
];

describe.each(Object.values(THEMES))("the $name theme", ({ colors }) => {
  it.each(COLOR_PAIRS)(
    "has a contrast of at least 4.5 for $foreground on $background",
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
