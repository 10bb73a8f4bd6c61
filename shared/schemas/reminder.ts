import { minutesInDay } from "date-fns/constants";
import { z } from "zod";
import { idSchema, instantSchema } from "./common";

export const DEFAULT_REMINDER_OFFSETS_MIN = [1440, 120];
export const MAX_REMINDER_OFFSET_COUNT = 5;

export const reminderChannelSchema = z.enum(["push", "email", "sms"]);
const reminderStatusSchema = z.enum(["pending", "sent", "failed", "skipped"]);

export const reminderChannelsSchema = z
  .array(reminderChannelSchema)
  .max(reminderChannelSchema.options.length)
  .overwrite((channels) => [...new Set(channels)]);

/** Minutes before the start of a booking. Parses to distinct values in descending order. */
export const reminderOffsetsSchema = z
  .array(
    z
      .int()
      .min(5)
      .max(14 * minutesInDay),
  )
  .max(MAX_REMINDER_OFFSET_COUNT, `Choose at most ${MAX_REMINDER_OFFSET_COUNT} reminders`)
  .overwrite((offsetsMin) => [...new Set(offsetsMin)].sort((first, second) => second - first));

export const reminderSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  sendAt: instantSchema,
  channel: reminderChannelSchema,
  status: reminderStatusSchema,
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderChannel = z.infer<typeof reminderChannelSchema>;
export type ReminderStatus = z.infer<typeof reminderStatusSchema>;
