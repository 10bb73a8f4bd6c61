import { z } from "zod";
import { bookingEventTypeSchema } from "./booking";
import { idSchema } from "./common";

const MAX_PUSH_TOKEN_LENGTH = 1024;

/** The notification channels that the app creates and the server addresses. */
export const ANDROID_CHANNEL_IDS = { alerts: "bookings", minorChanges: "booking-edits" };

export const deviceSchema = z.object({
  platform: z.enum(["ios", "android"]),
  /** The APNs or FCM token. Null if the permission is denied. */
  pushToken: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, "must be printable ASCII without spaces")
    .nullable(),
});

/** The `data` of every push. */
export const pushDataSchema = z.object({
  /** Whether the recipient is addressed as a member of the business or as its client. */
  audience: z.enum(["team", "client"]),
  type: z.enum([...bookingEventTypeSchema.options, "reminder"]),
  businessId: idSchema,
  /** Null if the recipient can no longer open the booking. */
  bookingId: idSchema.nullable(),
  /** True if the recipient made the change. The push is not displayed. */
  isOwnChange: z.boolean(),
  /** True if the schedule is unaffected, as by a note, price or attendance change. The push makes no sound. */
  isMinorChange: z.boolean(),
});

export type Device = z.infer<typeof deviceSchema>;
export type PushData = z.infer<typeof pushDataSchema>;
