import { toString as renderQrCode } from "qrcode";
import type { PaperSize } from "@/lib/device/printer";
import { LIGHT_COLORS, LOGO_SVG } from "@/shared/brand";
import type { Business } from "@/shared/schemas/business";
import { POSTER_STYLES } from "./poster-styles";

/** A longer name needs a smaller font to fit the header. */
const MAX_LARGE_NAME_LENGTH = 32;

/** The approximate printed height, which centres the poster on the paper. */
const POSTER_HEIGHT_PT = 700;

export type PosterContent = Pick<Business, "name" | "address" | "bookingCode" | "bookingUrl"> & { phoneLabel: string };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a one-page HTML document that loads no other resource, so it prints offline. */
export async function renderPoster(content: PosterContent, paperSize: PaperSize): Promise<string> {
  const { name, address, phoneLabel, bookingCode, bookingUrl } = content;
  const qrCodeSvg = await renderQrCode(bookingUrl, {
    type: "svg",
    margin: 0,
    errorCorrectionLevel: "Q",
    color: { dark: LIGHT_COLORS.forest },
  });

  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${escapeHtml(name)}</title>
  <style>${POSTER_STYLES}</style>
</head>
<body style="padding-top: ${(paperSize.height - POSTER_HEIGHT_PT) / 2}pt">
  <main>
    <header>
      <p>Book your next visit, any time</p>
      <h1 dir="auto" class="${name.length > MAX_LARGE_NAME_LENGTH ? "long" : ""}">${escapeHtml(name)}</h1>
    </header>
    <figure aria-label="QR code for booking">${qrCodeSvg}</figure>
    <dl><dt>Booking code</dt><dd>${escapeHtml(bookingCode)}</dd></dl>
    <ol>
      <li><b>1. Scan</b>or type the code in the Dayleaf app</li>
      <li><b>2. Choose</b>a service and a time that suits you</li>
      <li><b>3. Confirm</b>and you’re booked, no call needed</li>
    </ol>
    <footer>
      ${LOGO_SVG}<b>Dayleaf</b>
      <p>${address ? `${escapeHtml(address)}<br>` : ""}${escapeHtml(phoneLabel)}</p>
    </footer>
  </main>
</body>
</html>`;
}
