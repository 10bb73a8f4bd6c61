import type { UserRow } from "@/drizzle/schema";
import type { User } from "@/shared/schemas/user";

export function serializeUser(user: UserRow): User {
  const { id, name, email, phone, reminderOffsetsMin, reminderChannels } = user;
  return { id, name, email, phone, reminderOffsetsMin, reminderChannels, createdAt: user.createdAt.toISOString() };
}
