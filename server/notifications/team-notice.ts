import { and, eq, isNull, sql } from "drizzle-orm";
import { staffMembers, users } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { definePreparedQuery } from "@/server/db/define-prepared-query";
import type { TeamNoticePayload } from "@/server/jobs/job-payloads";
import { enqueueJobs } from "@/server/jobs/message-queue";
import { sendEmail } from "@/server/mail/send-email";
import { trySendPush } from "@/server/push/try-send-push";
import type { PushData } from "@/shared/schemas/push";
import { loadNotice } from "./load-notice";
import { buildTeamEmail, buildTeamSummary, buildTeamTitle, isMinorNotice } from "./team-messages";

/** Yields no row for a user who was removed from the team after the job was enqueued. */
const getMemberQuery = definePreparedQuery((db) =>
  db
    .select({ staffId: staffMembers.id, role: staffMembers.role, email: users.email })
    .from(staffMembers)
    .innerJoin(users, eq(users.id, staffMembers.userId))
    .where(
      and(
        eq(staffMembers.userId, sql.placeholder("userId")),
        eq(staffMembers.businessId, sql.placeholder("businessId")),
        isNull(staffMembers.removedAt),
      ),
    )
    .prepare("team_notice_member"),
);

/** Falls back to email, except for the recipient's own change. */
export async function sendTeamPush(context: ServerContext, payload: TeamNoticePayload): Promise<void> {
  const [member] = await getMemberQuery(context.db).execute(payload);
  const notice = await loadNotice(context.db, payload.eventIds);
  if (!member || !notice) return;

  const [{ bookingId, currentStaffId }] = notice.visits;
  const canOpenBooking = notice.business.active && (member.role === "owner" || member.staffId === currentStaffId);
  const data: PushData = {
    audience: "team",
    type: notice.type,
    businessId: payload.businessId,
    bookingId: canOpenBooking ? bookingId : null,
    isOwnChange: payload.userId === payload.actorId,
    isMinorChange: isMinorNotice(notice),
  };
  const message = { title: buildTeamTitle(notice), body: buildTeamSummary(notice, member.staffId), data };
  const isDelivered = await trySendPush(context, payload.userId, message);
  if (isDelivered || data.isOwnChange) return;
  await enqueueJobs(context.db, [{ task: "send_team_email", payload }]);
}

export async function sendTeamEmail(context: ServerContext, payload: TeamNoticePayload): Promise<void> {
  const [member] = await getMemberQuery(context.db).execute(payload);
  const notice = await loadNotice(context.db, payload.eventIds);
  if (!member || !notice) return;

  const content = buildTeamEmail(notice, member.staffId);
  await sendEmail(context, { to: member.email, replyTo: notice.business, date: notice.at, content });
}
