import type { ServerContext } from "@/server/context";
import type { ClientNoticePayload } from "@/server/jobs/job-payloads";
import { sendEmail } from "@/server/mail/send-email";
import { trySendPush } from "@/server/push/try-send-push";
import { buildCalendarFile } from "./build-calendar-file";
import { buildClientEmail, buildClientPush } from "./client-messages";
import { loadNotice, type Notice } from "./load-notice";
import { listClientRecipients } from "./recipients";

async function loadClientNotice({ db }: ServerContext, payload: ClientNoticePayload): Promise<Notice | undefined> {
  const notice = await loadNotice(db, payload.eventIds);
  return notice && { ...notice, type: payload.type };
}

/** A failed push needs no fallback, because the client always gets the email too. */
export async function sendClientPush(context: ServerContext, payload: ClientNoticePayload): Promise<void> {
  const [client] = await listClientRecipients(context.db, [payload.clientId]);
  const notice = await loadClientNotice(context, payload);
  if (client?.userId && notice) await trySendPush(context, client.userId, buildClientPush(notice, client.id));
}

export async function sendClientEmail(context: ServerContext, payload: ClientNoticePayload): Promise<void> {
  const [client] = await listClientRecipients(context.db, [payload.clientId]);
  const notice = await loadClientNotice(context, payload);
  if (!client?.email || !notice) return;

  await sendEmail(context, {
    to: client.email,
    replyTo: notice.business,
    date: notice.at,
    content: buildClientEmail(notice, { client, publicUrl: context.config.publicUrl, now: context.clock.getNow() }),
    calendarFile: buildCalendarFile(notice, client.email),
  });
}
