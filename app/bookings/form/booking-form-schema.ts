import { z } from "zod";
import { buildOptionalPhoneSchema } from "@/lib/forms/phone-schema";
import { buildPriceTextSchema } from "@/lib/forms/price-text-schema";
import { newClientSchema, type StaffBookingOptions } from "@/shared/schemas/booking-input";
import { noteSchema } from "@/shared/schemas/common";
import { durationMinSchema } from "@/shared/schemas/service";

/** `kind` selects the fields that apply. The others keep their text, so that changing `kind` loses no input. */
export interface ClientValues {
  kind: "walkIn" | "existing" | "new";
  searchText: string;
  existing: { id: string; name: string };
  name: string;
  phone: string;
  email: string;
}

/** The fields that the forms for a new and an existing booking share. */
export interface BookingFormValues {
  client: ClientValues;
  durationMin: number;
  priceMinor: string;
  staffNote: string | null;
  notifyClient: boolean;
}

export interface BookingFormOutput {
  client: Pick<StaffBookingOptions, "clientId" | "client">;
  durationMin: number;
  priceMinor: number;
  staffNote: string | null;
  notifyClient: boolean;
}

function buildClientChoiceSchema(country: string): z.ZodType<BookingFormOutput["client"]> {
  return z.discriminatedUnion("kind", [
    z
      .object({
        kind: z.literal("walkIn"),
        searchText: z.string().trim().max(0, "Choose a client below, or add a new one"),
      })
      .transform(() => ({})),
    z
      .object({ kind: z.literal("existing"), existing: z.object({ id: z.string() }) })
      .transform(({ existing }) => ({ clientId: existing.id })),
    newClientSchema
      .extend({ kind: z.literal("new"), phone: buildOptionalPhoneSchema(country) })
      .transform(({ kind, ...client }) => ({ client })),
  ]);
}

export function buildBookingFormSchema(
  currency: string,
  country: string,
): z.ZodType<BookingFormOutput, BookingFormValues> {
  return z.object({
    client: z.preprocess((values: ClientValues) => values, buildClientChoiceSchema(country)),
    durationMin: durationMinSchema,
    priceMinor: buildPriceTextSchema(currency),
    staffNote: noteSchema,
    notifyClient: z.boolean(),
  });
}

export function buildClientValues(existing?: ClientValues["existing"]): ClientValues {
  const kind = existing ? "existing" : "walkIn";
  return { kind, searchText: "", existing: existing ?? { id: "", name: "" }, name: "", phone: "", email: "" };
}

/** Returns null for a walk-in. */
export function getChosenClientName({ kind, existing, name }: ClientValues): string | null {
  if (kind === "walkIn") return null;
  return kind === "existing" ? existing.name : name;
}
