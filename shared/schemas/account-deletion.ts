import { z } from "zod";
import { businessSchema } from "./business";
import { idSchema, instantSchema } from "./common";

export const MAX_PHONE_ONLY_CLIENT_COUNT = 1000;

/** `bookingCount` counts upcoming bookings. */
const affectedBusinessSchema = z.object({ businessId: idSchema, businessName: z.string(), bookingCount: z.int() });

/** A client with an upcoming booking and a phone number, but neither an account nor an email address. */
const phoneOnlyClientSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  nextStartAt: instantSchema,
  bookingCount: z.int(),
});

const closureSchema = z.object({
  business: businessSchema,
  /** Counts all upcoming bookings, including walk-ins. */
  bookingCount: z.int(),
  /** Counts the staff members who have access, except the owner. */
  employeeCount: z.int(),
  /** These three partition the clients who have an upcoming booking. */
  emailedClientCount: z.int(),
  phoneOnlyClientCount: z.int(),
  unreachableClientCount: z.int(),
  /** Earliest booking first, up to `MAX_PHONE_ONLY_CLIENT_COUNT`. */
  phoneOnlyClients: z.array(phoneOnlyClientSchema),
});

export const deletionPreviewSchema = z.object({
  /** As a client: the appointments that are cancelled. */
  appointments: z.array(affectedBusinessSchema),
  /** As a staff member: the bookings that stay for the owner to reassign. */
  employments: z.array(affectedBusinessSchema),
  /** As an owner: the businesses that close. */
  closures: z.array(closureSchema),
});

export type AffectedBusiness = z.infer<typeof affectedBusinessSchema>;
export type PhoneOnlyClient = z.infer<typeof phoneOnlyClientSchema>;
export type Closure = z.infer<typeof closureSchema>;
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
