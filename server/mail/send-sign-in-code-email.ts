import type { ServerContext } from "@/server/context";
import { UnavailableError } from "@/server/http/errors";
import { SIGN_IN_CODE_LIFETIME_MIN } from "@/shared/schemas/auth";

/** Sends during the request, not through the job queue, so that `code` is never stored in plain text. */
export async function sendSignInCodeEmail(context: ServerContext, email: string, code: string): Promise<void> {
  try {
    await context.mailTransport.sendMail({
      from: context.config.mailFrom,
      to: email,
      subject: `${code} is your Dayleaf code`,
      text: `Enter ${code} in Dayleaf to sign in. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
    });
  } catch (error) {
    throw new UnavailableError("SMTP server", error);
  }
}
