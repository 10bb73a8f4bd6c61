import type { ServerContext } from "@/server/context";
import { PushUnavailableError, type PushMessage } from "./push-gateway";

/** Returns false if no device of the user accepted `message`. */
export async function trySendPush(context: ServerContext, userId: string, message: PushMessage): Promise<boolean> {
  try {
    await context.pushGateway.send(userId, message.title, message.body, message.data);
    return true;
  } catch (error) {
    if (!(error instanceof PushUnavailableError)) context.logger.warn({ error, userId }, "push failed");
    return false;
  }
}
