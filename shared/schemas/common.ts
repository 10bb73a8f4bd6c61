import { z } from "zod";

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_DAY_COUNT = 42;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const YEAR_RANGE_MESSAGE = "Choose a date between 2000 and 2099";

function hasSupportedYear(isoText: string): boolean {
  return isoText.startsWith("20");
}

export const localDateSchema = z.iso.date("Choose a valid date").refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const localTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "Choose a time from 00:00 to 24:00");
export const instantSchema = z.iso.datetime({ offset: true, error: "Choose a valid date and time" });

/** The app shows no seconds, so they would cause overlaps that nobody can see. */
function truncateToMinute(instant: string): string {
  return instant.replace(/(T\d\d:\d\d):[\d.]+/, "$1:00");
}

/** Only requests are limited: a booking that starts in the last supported year can end after it. */
export const instantInputSchema = instantSchema
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .overwrite(truncateToMinute);
export const instantRangeSchema = z.object({ startAt: instantSchema, endAt: instantSchema });
export const dayCountSchema = z.coerce.number().int().min(1).max(MAX_DAY_COUNT).default(1);

/** PostgreSQL cannot store a NUL character or an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !/[\0\p{Cs}]/u.test(text);
}

export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(isStorableText, "This text contains a character that can’t be saved");
}

/** Text of one line: pasted line breaks, control characters and repeated spaces become a single space. */
export function buildLineSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength).overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, " ").trim());
}

/** Makes a text field clearable: both null and blank text parse to null. */
export function allowBlank(schema: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

/** Unlike zod's default, this accepts `&` before the `@` and an international domain such as `müller.de`. */
const EMAIL_PATTERN =
  /^[\w'+&=-]+(\.[\w'+&=-]+)*@([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+([\p{L}\p{M}]{2,}|xn--[a-z\d-]+)$/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/u;

export const nameSchema = buildLineSchema(MAX_NAME_LENGTH).regex(VISIBLE_CHARACTER_PATTERN, "Enter a name");
export const noteSchema = allowBlank(buildTextSchema(MAX_NOTE_LENGTH));
export const emailSchema = buildTextSchema(254)
  // A pasted address can carry invisible formatting characters, and an East Asian keyboard types full-width ones.
  .overwrite((text) => text.replace(/\p{Cf}/gu, "").normalize("NFKC"))
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: EMAIL_PATTERN, error: "Enter an email address like name@example.com" }));

/** A phone number as typed. The operation that knows the country converts it with `parsePhone`. */
export const phoneTextSchema = buildLineSchema(40);

export const priceMinorSchema = z
  .int("Enter a price")
  .min(0, "The price can’t be negative")
  .max(1_000_000_000, "This price is too high");

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function buildListSchema<Item>(itemSchema: z.ZodType<Item, Item>): z.ZodType<List<Item>, List<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export type InstantRange = z.infer<typeof instantRangeSchema>;
