import { z } from "zod";
import { sumField } from "@/shared/sum-field";
import { bookingEventSchema } from "./booking";
import { idSchema, instantSchema } from "./common";

/** Counting stops here in each business, so that an inbox that is never read stays fast. */
export const MAX_UNREAD_COUNT = 999;

const inboxItemSchema = bookingEventSchema.pick({ type: true, bookingId: true, before: true, after: true }).extend({
  id: idSchema,
  businessId: idSchema,
  /** More than 1 if one action changed several bookings. The other fields describe the earliest. */
  bookingCount: z.int(),
  /** Null for a walk-in. */
  clientName: z.string().nullable(),
  serviceName: z.string(),
  /** The name of `after.staffId`. */
  staffName: z.string(),
  /** The name of `before.staffId` after a reassignment, otherwise null. */
  previousStaffName: z.string().nullable(),
  /** False for a staff member once the booking belongs to a colleague. */
  canOpenBooking: z.boolean(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});

export const inboxPageSchema = z.object({
  items: z.array(inboxItemSchema),
  nextCursor: z.string().nullable(),
  unreadCount: z.int(),
});

export const unreadCountSchema = z.object({ businessId: idSchema, unreadCount: z.int() });

export const inboxQuerySchema = z.object({ businessId: idSchema.optional(), cursor: idSchema.optional() });

export const markInboxReadSchema = z.object({
  businessId: idSchema.optional(),
  bookingId: idSchema.optional(),
  /** The newest item that the user has seen. Newer ones stay unread. */
  newestItemId: idSchema.optional(),
});

export type InboxItem = z.infer<typeof inboxItemSchema>;
export type InboxPage = z.infer<typeof inboxPageSchema>;
export type InboxQuery = z.infer<typeof inboxQuerySchema>;
export type MarkInboxReadInput = z.infer<typeof markInboxReadSchema>;
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export function sumUnreadCounts(counts: UnreadCount[]): number {
  return sumField(counts, "unreadCount");
}
