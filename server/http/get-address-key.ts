import { isIPv4, isIPv6 } from "node:net";

const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

function listIpv6Groups(address: string): number[] {
  const [head = [], tail = []] = address.split("::").map((part) => part.split(":").filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill("0");
  return [...head, ...omittedGroups, ...tail].map((group) => Number.parseInt(group, 16));
}

/** Returns the rate limit key of `ipAddress`. An IPv6 host chooses its own address, so its whole /64 has one key. */
export function getAddressKey(ipAddress = ""): string {
  // A dual-stack socket reports an IPv4 client as `::ffff:192.0.2.1`.
  const ipv4Address = ipAddress.replace(/^::ffff:/i, "");
  if (isIPv4(ipv4Address)) return ipv4Address;

  const addressWithoutZone = ipAddress.replace(/%.*/, "");
  if (!isIPv6(addressWithoutZone)) return ipAddress;
  const networkGroups = listIpv6Groups(addressWithoutZone).slice(0, IPV6_NETWORK_GROUP_COUNT);
  return `${networkGroups.map((group) => group.toString(16)).join(":")}::/64`;
}
