import { eq } from "drizzle-orm";
import { users, type UserRow } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import { UnauthorizedError } from "@/server/http/errors";
import { parseOptionalPhoneField } from "@/server/http/parse-phone-field";
import { replaceUserReminders } from "@/server/reminders/replace-reminders";
import type { UpdateUserInput, User } from "@/shared/schemas/user";
import { propagateProfile } from "./propagate-profile";
import { serializeUser } from "./serialize-user";

export async function updateUser(context: ServerContext, user: UserRow, input: UpdateUserInput): Promise<User> {
  const changes = {
    // An update needs one column. Setting it to itself, not to `user.name`, keeps a simultaneous change of the name.
    name: input.name ?? users.name,
    phone: parseOptionalPhoneField("phone", input.phone, input.phoneCountry),
    reminderOffsetsMin: input.reminderOffsetsMin,
    reminderChannels: input.reminderChannels,
  };
  const [updated] = await context.db.update(users).set(changes).where(eq(users.id, user.id)).returning();
  if (!updated) throw new UnauthorizedError(`user ${user.id} was deleted during the request`);
  await propagateProfile(context, { before: user, after: updated });
  if (input.reminderOffsetsMin !== undefined || input.reminderChannels) await replaceUserReminders(context, user.id);
  return serializeUser(updated);
}
