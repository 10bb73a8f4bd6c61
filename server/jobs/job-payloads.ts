import { z } from "zod";
import { bookingEventTypeSchema } from "@/shared/schemas/booking";
import { idSchema } from "@/shared/schemas/common";

// Payloads hold ids only. A task reads names and addresses when it runs, so it never uses erased data.

const noticePayloadSchema = z.object({ businessId: idSchema, actorId: idSchema, eventIds: z.array(idSchema) });

export const teamNoticePayloadSchema = noticePayloadSchema.extend({ userId: idSchema });
export const clientNoticePayloadSchema = noticePayloadSchema.extend({
  clientId: idSchema,
  /** What the events mean to this client: a booking given to another client is `cancelled` for the previous one. */
  type: bookingEventTypeSchema,
});
export const reminderPayloadSchema = z.object({ businessId: idSchema, reminderId: idSchema });
export const invitePayloadSchema = z.object({ businessId: idSchema, actorId: idSchema, staffId: idSchema });

export type TeamNoticePayload = z.infer<typeof teamNoticePayloadSchema>;
export type ClientNoticePayload = z.infer<typeof clientNoticePayloadSchema>;
export type ReminderPayload = z.infer<typeof reminderPayloadSchema>;
export type InvitePayload = z.infer<typeof invitePayloadSchema>;

/** One message to one recipient. */
export type MessageJob =
  | { task: "send_team_push" | "send_team_email"; payload: TeamNoticePayload }
  | { task: "send_client_push" | "send_client_email"; payload: ClientNoticePayload }
  | { task: "send_reminder_push" | "send_reminder_email"; payload: ReminderPayload }
  | { task: "send_invite_email"; payload: InvitePayload };
