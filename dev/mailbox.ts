import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { contentType: string; content: string }[];
}

export interface Mailbox {
  smtpUrl: string;
  /** Returns the received emails, oldest first: all of them, or those addressed to `recipient`. */
  listEmails(recipient?: string): ReceivedEmail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every email in memory. */
export async function startMailbox(onEmail?: (email: ReceivedEmail) => void): Promise<Mailbox> {
  const emails: ReceivedEmail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((parsed) => {
        const email = {
          to: session.envelope.rcptTo.map(({ address }) => address).join(", "),
          subject: parsed.subject ?? "",
          text: parsed.text ?? "",
          html: parsed.html || "",
          attachments: parsed.attachments.map(({ contentType, content }) => ({
            contentType,
            content: content.toString(),
          })),
        };
        emails.push(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    listEmails: (recipient) => emails.filter(({ to }) => recipient === undefined || to === recipient),
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
