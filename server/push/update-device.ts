import { eq } from "drizzle-orm";
import { sessions } from "@/drizzle/schema";
import type { ServerContext } from "@/server/context";
import type { Device } from "@/shared/schemas/push";

export async function updateDevice(
  { db, pushGateway }: ServerContext,
  userId: string,
  sessionId: string,
  { platform, pushToken }: Device,
): Promise<void> {
  if (pushToken) await pushGateway.register(userId, { value: pushToken, platform, sessionId });
  else await db.update(sessions).set({ pushToken: null }).where(eq(sessions.id, sessionId));
}
