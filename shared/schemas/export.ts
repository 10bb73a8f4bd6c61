import { z } from "zod";
import { localDateSchema } from "./common";

export const exportQuerySchema = z.object({
  /** With a decimal comma, fields are separated by semicolons, as spreadsheets in those regions expect. */
  decimalSeparator: z.enum([".", ","]).default("."),
});

/** Both dates are inclusive and apply to the start of a booking. */
export const bookingExportQuerySchema = exportQuerySchema.extend({
  firstDate: localDateSchema.optional(),
  lastDate: localDateSchema.optional(),
});

export type BookingExportQuery = z.infer<typeof bookingExportQuerySchema>;
export type ExportQuery = z.infer<typeof exportQuerySchema>;
export type ExportResource = "clients" | "bookings";
