import { and, like, or, type SQL } from "drizzle-orm";
import { AsYouType, isSupportedCountry, parseDigits, parseIncompletePhoneNumber } from "libphonenumber-js";
import { clients } from "@/drizzle/schema";
import { isPhoneSearchText, normalizeSearchText } from "@/shared/input/search-text";

/** A shorter fragment occurs in most phone numbers and email addresses, and a trigram index cannot find it. */
const MIN_FRAGMENT_LENGTH = 3;
const MIN_NATIONAL_NUMBER_LENGTH = 6;
const INITIALS_PATTERN = /^[a-z]{1,2}$/;

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
}

/** One or two Latin letters match only the start of a word, so that `li` finds Li Wei and not every Julia. */
function buildNamePartCondition(namePart: string): SQL | undefined {
  const patterns = INITIALS_PATTERN.test(namePart)
    ? [`${namePart}%`, `% ${namePart}%`, `%-${namePart}%`]
    : [`%${escapeLikePattern(namePart)}%`];
  return or(...patterns.map((pattern) => like(clients.searchName, pattern)));
}

function buildNameCondition(term: string): SQL | undefined {
  // A hyphen between letters is optional: `anne-marie` also finds Anne Marie.
  const nameParts = normalizeSearchText(term).split(/(?<=\p{L})-(?=\p{L})/u);
  return and(...nameParts.map(buildNamePartCondition));
}

/** A term without `@` or `.` matches only before the `@`, so that `mai` does not find every Gmail address. */
function buildEmailCondition(term: string): SQL | undefined {
  if (term.length < MIN_FRAGMENT_LENGTH) return undefined;
  const fragment = escapeLikePattern(term.toLowerCase());
  return like(clients.email, /[@.]/.test(term) ? `%${fragment}%` : `%${fragment}%@%`);
}

/** Returns the digits that a complete or partial number has in E.164: `49170` for `0170` or `0049 170` in DE. */
function toInternationalDigits(phoneText: string, country: string): string {
  const formatter = new AsYouType(isSupportedCountry(country) ? country : undefined);
  formatter.input(parseIncompletePhoneNumber(phoneText));
  return parseDigits(formatter.getNumber()?.number ?? "");
}

function buildPhoneCondition(term: string, country: string): SQL | undefined {
  if (!isPhoneSearchText(term)) return undefined;
  const digits = parseDigits(term);
  const fragments = new Set([digits, toInternationalDigits(term, country)]);
  // A foreign number can be typed with its own trunk prefix, which the rules of `country` do not remove.
  const significantDigits = digits.replace(/^0+/, "");
  if (significantDigits.length >= MIN_NATIONAL_NUMBER_LENGTH) fragments.add(significantDigits);

  const usableFragments = [...fragments].filter((fragment) => fragment.length >= MIN_FRAGMENT_LENGTH);
  return or(...usableFragments.map((fragment) => like(clients.phone, `%${fragment}%`)));
}

/** Matches clients whose name, email or phone contains each word of `query`. A phone number counts as one word. */
export function buildSearchCondition(query: string, country: string): SQL | undefined {
  // Text copied from a contacts app carries invisible bidirectional formatting characters.
  const visibleQuery = query.replace(/\p{Cf}/gu, "").trim();
  const terms = isPhoneSearchText(visibleQuery) ? [visibleQuery] : visibleQuery.split(/[\s,]+/).filter(Boolean);
  return and(
    ...terms.map((term) => or(buildNameCondition(term), buildEmailCondition(term), buildPhoneCondition(term, country))),
  );
}
