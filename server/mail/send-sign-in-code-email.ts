import type { ServerContext } from "@/server/context";
import { UnavailableError, ValidationError } from "@/server/http/errors";
import { SIGN_IN_CODE_LIFETIME_MIN } from "@/shared/schemas/auth";
import { sendEmail } from "./send-email";

/** Sends during the request, not through the job queue, so that `code` is never stored in plain text. */
export async function sendSignInCodeEmail(context: ServerContext, email: string, code: string): Promise<void> {
  const content = {
    subject: `${code} is your Dayleaf code`,
    heading: "Your sign-in code",
    introduction: `Enter this code in Dayleaf. It works once, for the next ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
    code,
    hint: "Didn’t ask for it? You can ignore this email. Never share the code with anyone.",
  };
  const isAccepted = await sendEmail(context, { to: email, content }).catch((error: unknown) => {
    throw new UnavailableError("SMTP server", error);
  });
  if (!isAccepted) throw new ValidationError({ email: "We can’t send email to this address. Check it for typos." });
}
