/** Omits 0, O, 1, I and L, which are easy to confuse in print. */
export const BOOKING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const BOOKING_CODE_LENGTH = 6;

const BOOKING_CODE_PATTERN = new RegExp(`^[${BOOKING_CODE_ALPHABET}]{${BOOKING_CODE_LENGTH}}$`);

/** Returns the booking code in `text`, which is a typed code or contains a booking link, or null. */
export function parseBookingCode(text: string): string | null {
  const codeInLink = /\/b\/([\w-]+)/i.exec(text)?.[1];
  const code = (codeInLink ?? text).replace(/[\s\p{Pd}]/gu, "").toUpperCase();
  return BOOKING_CODE_PATTERN.test(code) ? code : null;
}
