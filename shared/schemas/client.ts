import { z } from "zod";
import { appointmentQuerySchema } from "./booking";
import { newClientSchema } from "./booking-input";
import { buildLineSchema, idSchema, instantSchema, nameSchema, noteSchema } from "./common";

export const MAX_CLIENT_QUERY_LENGTH = 254;

/** For a staff member, the visits and the no-show count cover only their own bookings. */
export const clientSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  /** Set if the record is linked to a user's account. */
  userId: idSchema.nullable(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  blocked: z.boolean(),
  noShowCount: z.int(),
  nextVisitAt: instantSchema.nullable(),
  /** The start of the latest booking that has started and is neither cancelled nor a no-show. */
  lastVisitAt: instantSchema.nullable(),
});

export const clientProfileSchema = clientSchema.extend({
  note: z.string().nullable(),
  /** The number of completed bookings. */
  visitCount: z.int(),
  /** The total price of completed bookings, in the business's currency. */
  spentMinor: z.int(),
  upcomingBookingCount: z.int(),
  createdAt: instantSchema,
});

export const clientCountSchema = z.object({ clientCount: z.int() });

const searchTextSchema = buildLineSchema(MAX_CLIENT_QUERY_LENGTH).default("");

export const clientListQuerySchema = z.object({
  query: searchTextSchema,
  sort: z.enum(["name", "recent"]).default("name"),
  cursor: idSchema.optional(),
});

/** The fields of a form that is still being filled in, so an incomplete value is no error. */
export const duplicateClientQuerySchema = z.object({
  name: searchTextSchema,
  phone: searchTextSchema,
  email: searchTextSchema,
});

export const clientBookingQuerySchema = appointmentQuerySchema.omit({ businessId: true });

export const createClientSchema = newClientSchema.extend({ note: noteSchema.optional() });
export const updateClientSchema = createClientSchema.extend({ blocked: z.boolean() }).partial();
export const mergeClientsSchema = z.object({
  duplicateId: idSchema,
  /** The name of the merged client. Defaults to that of the client in the path. */
  name: nameSchema.optional(),
});
export const eraseClientQuerySchema = z.object({ cancelUpcomingBookings: z.stringbool().default(false) });

export type Client = z.infer<typeof clientSchema>;
export type ClientProfile = z.infer<typeof clientProfileSchema>;
export type ClientCount = z.infer<typeof clientCountSchema>;
export type ClientListQuery = z.infer<typeof clientListQuerySchema>;
export type ClientSort = ClientListQuery["sort"];
export type DuplicateClientQuery = z.infer<typeof duplicateClientQuerySchema>;
export type ClientBookingQuery = z.infer<typeof clientBookingQuerySchema>;
export type CreateClientInput = z.infer<typeof createClientSchema>;
export type UpdateClientInput = z.infer<typeof updateClientSchema>;
export type MergeClientsInput = z.infer<typeof mergeClientsSchema>;
export type EraseClientQuery = z.infer<typeof eraseClientQuerySchema>;
