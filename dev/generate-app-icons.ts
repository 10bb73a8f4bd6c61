import sharp from "sharp";
import { FOREST_GRADIENT, LIGHT_COLORS, LOGO_PATHS } from "@/shared/brand";

const CLOCK_HANDS = `d="${LOGO_PATHS.clockHands}" fill="none" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"`;
const LOGO = `<path d="${LOGO_PATHS.leaf}" fill="${LIGHT_COLORS.leaf}"/><path ${CLOCK_HANDS} stroke="${LIGHT_COLORS.forest}"/>`;

/** Android tints notification and themed icons itself, so the clock hands are cut out of the leaf. */
const SILHOUETTE = `
  <mask id="hands"><rect width="64" height="64" fill="white"/><path ${CLOCK_HANDS} stroke="black"/></mask>
  <path d="${LOGO_PATHS.leaf}" fill="white" mask="url(#hands)"/>`;

const GRADIENT = `
  <linearGradient id="forest" x2="1" y2="1">
    ${FOREST_GRADIENT.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`).join("")}
  </linearGradient>
  <rect x="-8" y="-8" width="80" height="80" fill="url(#forest)"/>`;

/** `margin` extends the logo's 64-unit view box on each side. */
const ICONS = [
  { name: "icon", content: GRADIENT + LOGO, margin: 8, size: 1024 },
  { name: "splash-icon", content: LOGO, margin: 0, size: 1024 },
  { name: "android-icon-background", content: GRADIENT, margin: 8, size: 432 },
  { name: "android-icon-foreground", content: LOGO, margin: 28, size: 1024 },
  { name: "android-icon-monochrome", content: SILHOUETTE, margin: 28, size: 1024 },
  { name: "notification-icon", content: SILHOUETTE, margin: -6, size: 96 },
];

for (const { name, content, margin, size } of ICONS) {
  const viewBox = [-margin, -margin, 64 + 2 * margin, 64 + 2 * margin].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`;
  void sharp(Buffer.from(svg)).toFile(`assets/${name}.png`);
}
