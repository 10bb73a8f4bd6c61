import { isErasedName } from "./erased-names";

const HONORIFIC_PATTERN = /^(dr|prof|mr|mrs|ms|mx|miss|frau|herr|mme|mlle|sr|sra|srta|dra)\.?$/i;

/** Returns the short form of a name: `Ana` for `Ana Silva`, and `Dr. Okafor` for `Dr. Ngozi Okafor`. */
export function getShortName(name: string): string {
  if (isErasedName(name)) return name;
  const [firstWord = "", ...otherWords] = name.trim().split(/\s+/);
  return HONORIFIC_PATTERN.test(firstWord) ? [firstWord, ...otherWords.slice(-1)].join(" ") : firstWord;
}

/** Returns the first letters of the first and last word of `name`, or only of the first if `maxLength` is 1. */
export function getInitials(name: string, maxLength: 1 | 2): string {
  const words = name.split(/\s+/).filter((word) => !HONORIFIC_PATTERN.test(word));
  const letters = words.flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const initials = [...letters.slice(0, 1), ...letters.slice(1).slice(-1)];
  return initials.slice(0, maxLength).join("").toUpperCase();
}
