import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface ReceivedEmail {
  to: string;
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  attachments: { contentType: string; content: string }[];
}

/** `down` refuses connections. `hanging` accepts them and sends no greeting until the state changes. */
type MailboxState = "up" | "down" | "hanging";

export interface Mailbox {
  smtpUrl: string;
  /** Returns the received emails, oldest first: all of them, or those addressed to `recipient`. */
  listEmails(recipient?: string): ReceivedEmail[];
  setState(state: MailboxState): void;
  countHangingConnections(): number;
  /** Answers every email to `recipient` with the SMTP status `responseCode`. */
  rejectRecipient(recipient: string, responseCode: number): void;
  stop(): Promise<void>;
}

function buildSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** Starts an SMTP server on loopback that keeps every email in memory. */
export async function startMailbox(onEmail?: (email: ReceivedEmail) => void): Promise<Mailbox> {
  const emails: ReceivedEmail[] = [];
  const responseCodeByRecipient = new Map<string, number>();
  const pendingGreetings: (() => void)[] = [];
  let state: MailboxState = "up";

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      const sendGreeting = (): void => callback(state === "down" ? buildSmtpError(421, "Service not available") : null);
      if (state === "hanging") pendingGreetings.push(sendGreeting);
      else sendGreeting();
    },
    onRcptTo({ address }, _session, callback) {
      const responseCode = responseCodeByRecipient.get(address);
      callback(responseCode ? buildSmtpError(responseCode, `<${address}>: Recipient address rejected`) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((parsed) => {
        const email = {
          to: session.envelope.rcptTo.map(({ address }) => address).join(", "),
          replyTo: parsed.replyTo?.value.map(({ address }) => address).join(", ") ?? "",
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
  smtpServer.on("error", (error: NodeJS.ErrnoException) => {
    // A sender that times out or is killed resets its connection.
    if (error.code !== "ECONNRESET" && error.code !== "EPIPE") throw error;
  });
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    listEmails: (recipient) => emails.filter(({ to }) => recipient === undefined || to === recipient),
    setState(nextState) {
      state = nextState;
      if (state !== "hanging") for (const sendGreeting of pendingGreetings.splice(0)) sendGreeting();
    },
    countHangingConnections: () => pendingGreetings.length,
    rejectRecipient(recipient, responseCode) {
      responseCodeByRecipient.set(recipient, responseCode);
    },
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
