import { createTransport, type Transporter } from "nodemailer";

/** Shorter than the app's 8 s request timeout, because the sign-in code is sent during its request. */
const SMTP_TIMEOUT_MS = 6000;

export function createMailTransport(smtpUrl: string): Transporter {
  return createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}
