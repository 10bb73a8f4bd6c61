const NO_BREAK_SPACE = "\u00A0";

/** Each pattern captures the text on both sides of a space at which a line must not break. */
const UNBREAKABLE_PATTERNS = [
  /(\d) (AM|PM|h|min|hours?|minutes?)\b/g,
  /\b((?:Mon|Tue|Wed|Thu|Fri|Sat|Sun),) ([A-Z\d])/g,
  /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) (\d)/g,
  /(\d) (Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\b/g,
  /(\d,) (\d{4})\b/g,
  /\b(Dr\.?) (\S)/g,
  /(\S) ([·–])/g,
  // The last two words of a sentence, if they are short enough to fit any line together.
  /( (?=.{1,12}$)[^ ]+) ([^ ]+[.?])$/,
];

/** Prevents a line break inside `2:30 PM`, `45 min`, `Mar 8` or `Dr Lee`, and before a separator or a last word. */
export function insertNoBreakSpaces(text: string): string {
  return UNBREAKABLE_PATTERNS.reduce((result, pattern) => result.replace(pattern, `$1${NO_BREAK_SPACE}$2`), text);
}
