import Handlebars from "handlebars";
import { ICalCalendarMethod } from "ical-generator";
import type { SendMailOptions } from "nodemailer";
import { z } from "zod";
import type { ServerContext } from "@/server/context";
import type { CalendarFile, EmailContent } from "./email-content";
import { HTML_TEMPLATE, TEXT_TEMPLATE } from "./email-templates";

const handlebars = Handlebars.create();
const renderHtml = handlebars.compile<EmailContent>(HTML_TEMPLATE);
const renderText = handlebars.compile<EmailContent>(TEXT_TEMPLATE, { noEscape: true });

/** Matches nodemailer's error for a permanent refusal of the recipient. */
const rejectedRecipientErrorSchema = z.object({ command: z.literal("RCPT TO"), responseCode: z.number().min(500) });

export interface Email {
  to: string;
  replyTo?: { name: string; email: string };
  /** When the reported event happened, so that a retried email sorts before the emails of later events. */
  date?: Date;
  content: EmailContent;
  calendarFile?: CalendarFile;
}

/** Mail apps apply an `icalEvent` by themselves, but read only one event from it. Several go in a file to import. */
function buildCalendarOptions({ method, content }: CalendarFile): SendMailOptions {
  return method === ICalCalendarMethod.PUBLISH
    ? { attachments: [{ filename: "appointments.ics", content }] }
    : { icalEvent: { filename: "appointment.ics", method, content } };
}

/** Returns false if the SMTP server refuses the address permanently. Throws on a failure that a retry can resolve. */
export async function sendEmail({ mailTransport, config, logger }: ServerContext, email: Email): Promise<boolean> {
  const { to, replyTo, date, calendarFile } = email;
  const content = { ...email.content, details: email.content.details?.filter(({ value }) => value) };
  try {
    await mailTransport.sendMail({
      from: config.mailFrom,
      to,
      replyTo: replyTo?.email ? { name: replyTo.name, address: replyTo.email } : undefined,
      date,
      subject: content.subject,
      headers: { "Auto-Submitted": "auto-generated" },
      html: renderHtml(content),
      text: renderText(content),
      ...(calendarFile && buildCalendarOptions(calendarFile)),
    });
    return true;
  } catch (error) {
    const rejection = rejectedRecipientErrorSchema.safeParse(error);
    if (!rejection.success) throw error;
    logger.warn({ responseCode: rejection.data.responseCode }, "SMTP server rejected a recipient");
    return false;
  }
}
