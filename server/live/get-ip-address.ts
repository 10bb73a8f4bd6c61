import type { IncomingMessage } from "node:http";

/** Returns what Express's `request.ip` would be. An upgrade request does not pass through Express. */
export function getIpAddress(request: IncomingMessage, trustedProxyCount: number): string {
  const forwardedAddresses = (request.headersDistinct["x-forwarded-for"] ?? []).flatMap((header) => header.split(","));
  const addresses = [...forwardedAddresses, request.socket.remoteAddress];
  const [clientAddress = ""] = addresses.slice(-1 - trustedProxyCount);
  return clientAddress.trim();
}
