import type { ServerContext } from "@/server/context";
import type { ClientNoticePayload } from "@/server/jobs/job-payloads";
import { sendEmail } from "@/server/mail/send-email";
import { trySendPush } from "@/server/push/try-send-push";
import { buildCalendarFile } from "./build-calendar-file";
import { buildClientEmail, buildClientPush } from "./client-messages";
import { loadNotice, type ChangedVisit, type Notice } from "./load-notice";
import { listClientRecipients } from "./recipients";

function toPreviousState(visit: ChangedVisit): ChangedVisit {
  return { ...visit, ...visit.before };
}

async function loadClientNotice({ db }: ServerContext, payload: ClientNoticePayload): Promise<Notice | undefined> {
  const notice = await loadNotice(db, payload.eventIds);
  if (!notice) return undefined;
  if (payload.type !== "cancelled") return { ...notice, type: payload.type };

  // One change can move a booking and give it to another client. The previous client knows only the previous time.
  const [firstVisit, ...otherVisits] = notice.visits;
  return { ...notice, type: "cancelled", visits: [toPreviousState(firstVisit), ...otherVisits.map(toPreviousState)] };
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
    calendarFile: buildCalendarFile(notice, client.email, context.config.mailFrom),
  });
}
