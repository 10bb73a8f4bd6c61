/** Returns the code of the last sign-in email. An email from the job queue, such as an invite, can arrive after it. */
export function getLatestSignInCode(emails: { subject: string }[]): string {
  const code = emails.flatMap(({ subject }) => /\b\d{6}\b/.exec(subject) ?? []).at(-1);
  if (!code) throw new Error(`none of ${emails.length} emails has a sign-in code`);
  return code;
}
