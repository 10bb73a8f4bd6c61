import { and, eq, isNull } from "drizzle-orm";
import { businesses, staffMembers, users, type BusinessRow, type StaffMemberRow, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Database } from "@/server/db/database";
import type { InvitePayload } from "@/server/jobs/job-payloads";
import { enqueueJobs } from "@/server/jobs/message-queue";
import { sendEmail } from "@/server/mail/send-email";
import { getShortName } from "@/shared/format/name";

interface Invite {
  staffMember: StaffMemberRow;
  business: BusinessRow;
  owner: UserRow;
}

async function findPendingInvite(db: Database, staffId: string): Promise<Invite | undefined> {
  const [invite] = await db
    .select({ staffMember: staffMembers, business: businesses, owner: users })
    .from(staffMembers)
    .innerJoin(businesses, eq(businesses.id, staffMembers.businessId))
    .innerJoin(users, eq(users.id, businesses.ownerId))
    .where(and(eq(staffMembers.id, staffId), eq(staffMembers.inviteStatus, "pending"), isNull(staffMembers.removedAt)));
  return invite;
}

/** Does nothing unless the staff member has an email address and a pending invite. */
export async function enqueueInviteEmail(db: Database, staffId: string): Promise<void> {
  const invite = await findPendingInvite(db, staffId);
  if (!invite?.staffMember.email) return;
  const payload = { businessId: invite.business.id, actorId: invite.owner.id, staffId };
  await enqueueJobs(db, [{ task: "send_invite_email", payload }]);
}

export async function sendInviteEmail(context: ServerContext, { staffId }: InvitePayload): Promise<void> {
  const invite = await findPendingInvite(context.db, staffId);
  const email = invite?.staffMember.email;
  if (!email) return;

  const { staffMember, business, owner } = invite;
  await sendEmail(context, {
    to: email,
    replyTo: business,
    content: {
      subject: `Join ${business.name} on Dayleaf`,
      businessName: business.name,
      heading: "You’re invited to the team",
      introduction: `Hi ${getShortName(staffMember.name)}, ${owner.name || "the owner"} has added you to ${business.name} on Dayleaf. Accept to see your schedule, set your hours and hear about new bookings.`,
      button: { label: "Accept invite", url: `${context.config.publicUrl}/invite` },
      hint: `Open the link on your phone and sign in with ${email}. If you weren’t expecting this, you can ignore it.`,
    },
  });
}
