import type { Invite } from "@/shared/schemas/user";

export function getInviterName({ inviterName }: Invite): string {
  return inviterName || "The owner";
}
