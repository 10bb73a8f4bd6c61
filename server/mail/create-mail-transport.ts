import { createTransport, type Transporter } from "nodemailer";

/** Shorter than the app's 8 s request timeout, because the sign-in code is sent during its request. */
const CONNECTION_TIMEOUT_MS = 6000;

/** A server can scan a message for many seconds before it confirms. A retry during that time sends it twice. */
const RESPONSE_TIMEOUT_MS = 30_000;

export function createMailTransport(smtpUrl: string): Transporter {
  return createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: RESPONSE_TIMEOUT_MS,
  });
}
