import { z } from "zod";

export const exportQuerySchema = z.object({
  /** With a decimal comma, fields are separated by semicolons, as spreadsheets in those regions expect. */
  decimalSeparator: z.enum([".", ","]).default("."),
});

export type ExportQuery = z.infer<typeof exportQuerySchema>;
export type ExportResource = "clients" | "bookings";
