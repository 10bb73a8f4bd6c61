const ZERO_WIDTH_SPACE = "\u200B";

/** A shorter word fits one line on the smallest phone. */
const LONG_WORD_PATTERN = /\S{28,}/g;

/** Lets a long email address in `text` wrap before its `@` and its dots. It would otherwise break inside a word. */
export function insertEmailBreaks(text: string): string {
  return text.replace(LONG_WORD_PATTERN, (word) =>
    word.includes("@") ? word.replace(/[@.](?=\S)/g, `${ZERO_WIDTH_SPACE}$&`) : word,
  );
}
