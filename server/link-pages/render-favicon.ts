import sharp from "sharp";
import { LOGO_SVG } from "@/shared/brand";

const FAVICON_SIZE = 64;

/** Returns a PNG, for the browsers and link previews that ignore a page's inline SVG icon. */
export function renderFavicon(): Promise<Buffer> {
  return sharp(Buffer.from(LOGO_SVG)).resize(FAVICON_SIZE).png().toBuffer();
}
