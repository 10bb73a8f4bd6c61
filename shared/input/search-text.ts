/** Lowercase letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};

const APOSTROPHE_PATTERN = /['‘’`´ʻʼ]/g;

/** Combining accents, and the optional vowel marks of Hebrew and Arabic. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u05b0-\u05bc\u05c1\u05c2\u064b-\u065f]/g;

/** Returns `text` in the form used to compare names: without letter case, accents or apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, "")
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns true if `text` has a digit and otherwise only the punctuation of phone numbers. */
export function isPhoneSearchText(text: string): boolean {
  return /\p{Nd}/u.test(text) && /^[\p{Nd}\p{Pd}\s+()./]+$/u.test(text);
}
