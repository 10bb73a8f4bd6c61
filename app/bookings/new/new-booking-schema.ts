import { z } from "zod";
import { formatPriceInput } from "@/lib/format/price";
import { recurrenceSchema } from "@/shared/schemas/series";
import type { Service } from "@/shared/schemas/service";
import {
  buildBookingFormSchema,
  buildClientValues,
  type BookingFormOutput,
  type BookingFormValues,
  type ClientValues,
} from "../form/booking-form-schema";

export interface RecurrenceValues {
  isEnabled: boolean;
  intervalWeeks: number;
  /** The weekdays besides that of the first visit. */
  extraWeekdays: number[];
  visitCount: number;
}

export interface NewBookingValues extends BookingFormValues {
  recurrence: RecurrenceValues;
}

interface NewBookingOutput extends BookingFormOutput {
  recurrence: { intervalWeeks: number; visitCount: number } | null;
}

const recurrenceValuesSchema = z.preprocess(
  (values: RecurrenceValues) => (values.isEnabled ? values : null),
  recurrenceSchema.omit({ weekdays: true }).nullable(),
);

export function buildNewBookingSchema(
  currency: string,
  country: string,
): z.ZodType<NewBookingOutput, NewBookingValues> {
  return buildBookingFormSchema(currency, country).and(z.object({ recurrence: recurrenceValuesSchema }));
}

export function buildNewBookingValues(
  service: Service,
  client: ClientValues["existing"] | undefined,
): NewBookingValues {
  return {
    client: buildClientValues(client),
    durationMin: service.durationMin,
    priceMinor: formatPriceInput(service.priceMinor, service.currency),
    staffNote: "",
    notifyClient: true,
    recurrence: { isEnabled: false, intervalWeeks: 1, extraWeekdays: [], visitCount: 6 },
  };
}
