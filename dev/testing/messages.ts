import type { RecordedPush } from "@/dev/fake-push-gateway";
import type { ReceivedEmail } from "@/dev/mailbox";
import type { DevServer } from "@/dev/server";
import { waitForJobs } from "./jobs";

/** Waits for the due jobs, then returns every email that `recipient` has received, oldest first. */
export async function readEmails(server: DevServer, recipient: { email: string }): Promise<ReceivedEmail[]> {
  await waitForJobs(server);
  return server.mailbox.listEmails(recipient.email);
}

/** As `readEmails`, but returns the subjects in alphabetical order, since concurrent jobs finish in any order. */
export async function readSubjects(server: DevServer, recipient: { email: string }): Promise<string[]> {
  return (await readEmails(server, recipient)).map(({ subject }) => subject).sort();
}

/** Waits for the due jobs, then returns every push that `user` has received, oldest first. */
export async function readPushes(server: DevServer, user: { id: string }): Promise<RecordedPush[]> {
  await waitForJobs(server);
  return server.pushGateway.listPushes(user.id);
}
