import { idSchema } from "@/shared/schemas/common";

export type AppLink =
  { type: "business"; code: string } | { type: "invite" } | { type: "appointment"; bookingId: string };

/** Reads `b/CODE`, `invite` or `appointments/ID`, after either `dayleaf://` or the public origin. */
export function parseAppLink(url: string): AppLink | null {
  const [resource, parameter] = url.replace(/^(dayleaf:\/+|https?:\/\/[^/]+\/)/i, "").split(/[/?#]/);
  if (resource === "b" && parameter) return { type: "business", code: parameter };
  if (resource === "invite") return { type: "invite" };
  const bookingId = idSchema.safeParse(parameter).data;
  return resource === "appointments" && bookingId ? { type: "appointment", bookingId } : null;
}
