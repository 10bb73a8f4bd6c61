import { z } from "zod";
import { businessSchema } from "./business";
import { idSchema, instantSchema } from "./common";
import { reminderSchema } from "./reminder";

export const bookingStatusSchema = z.enum(["confirmed", "cancelled", "completed", "no_show"]);
export const bookingSourceSchema = z.enum(["client", "staff"]);
export const bookingEventTypeSchema = z.enum(["created", "changed", "cancelled"]);

export const bookingSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  serviceId: idSchema,
  serviceName: z.string(),
  staffId: idSchema,
  staffName: z.string(),
  staffColour: z.string(),
  /** Null for a walk-in. */
  clientId: idSchema.nullable(),
  clientName: z.string().nullable(),
  /** Lets the team call from the stored calendar while offline. */
  clientPhone: z.string().nullable(),
  seriesId: idSchema.nullable(),
  startAt: instantSchema,
  /** Excludes the buffer. */
  endAt: instantSchema,
  bufferMin: z.int(),
  priceMinor: z.int(),
  currency: z.string(),
  status: bookingStatusSchema,
  source: bookingSourceSchema,
  note: z.string().nullable(),
  /** Absent in responses to clients. */
  staffNote: z.string().nullable().optional(),
  /** True for a confirmed booking that the staff member's current working time does not cover. */
  isOutsideHours: z.boolean(),
  version: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** The state of a booking in its history. It holds no names, contact data or note text. */
const bookingSnapshotSchema = bookingSchema.pick({
  serviceId: true,
  staffId: true,
  startAt: true,
  endAt: true,
  status: true,
  priceMinor: true,
});

export const bookingEventSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  type: bookingEventTypeSchema,
  /** Null once the actor has deleted their account. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  at: instantSchema,
  before: bookingSnapshotSchema.nullable(),
  after: bookingSnapshotSchema,
});

/** A booking with its business, for clients who book with several. */
export const appointmentSchema = bookingSchema.extend({ business: businessSchema });

const bookingClientSchema = z.object({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** The team's note about the client. */
  note: z.string().nullable(),
  noShowCount: z.int(),
  /** This and `lastVisitAt` are the figures of the client's profile. */
  visitCount: z.int(),
  lastVisitAt: instantSchema.nullable(),
});

export const bookingDetailSchema = appointmentSchema.extend({
  /** Null for a walk-in and in responses to clients. */
  client: bookingClientSchema.nullable(),
  /** Oldest first. */
  events: z.array(bookingEventSchema),
  reminders: z.array(reminderSchema),
});

export const appointmentQuerySchema = z.object({
  period: z.enum(["upcoming", "past"]).default("upcoming"),
  businessId: idSchema.optional(),
  cursor: idSchema.optional(),
});

export type Booking = z.infer<typeof bookingSchema>;
export type BookingStatus = z.infer<typeof bookingStatusSchema>;
export type BookingSource = z.infer<typeof bookingSourceSchema>;
export type BookingSnapshot = z.infer<typeof bookingSnapshotSchema>;
export type BookingEvent = z.infer<typeof bookingEventSchema>;
export type BookingEventType = z.infer<typeof bookingEventTypeSchema>;
export type BookingClient = z.infer<typeof bookingClientSchema>;
export type BookingDetail = z.infer<typeof bookingDetailSchema>;
export type Appointment = z.infer<typeof appointmentSchema>;
export type AppointmentQuery = z.infer<typeof appointmentQuerySchema>;
