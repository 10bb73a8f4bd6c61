import type { LiveResource } from "@/shared/schemas/live";
import type { BusinessScope, Change } from "./changes";
import type { Subscription } from "./subscriptions";

const MEMBER_RESOURCES: Record<BusinessScope, LiveResource[]> = {
  bookings: ["Client", "Inbox", "Schedule"],
  business: ["Account", "Business", "Client", "Hours", "Inbox", "Schedule", "Service", "Staff"],
};

const CLIENT_RESOURCES: Record<BusinessScope, LiveResource[]> = {
  bookings: ["Schedule"],
  business: ["Business", "SavedBusiness", "Schedule", "Service", "Staff"],
};

function listChangedResources(change: Change, subscription: Subscription): LiveResource[] {
  if (change.scope === "subscription") return [];
  if (change.scope === "inbox") return change.userId === subscription.userId ? ["Inbox"] : [];
  return [
    ...(subscription.memberBusinessIds.includes(change.businessId) ? MEMBER_RESOURCES[change.scope] : []),
    ...(subscription.clientBusinessIds.includes(change.businessId) ? CLIENT_RESOURCES[change.scope] : []),
  ];
}

function hasAdditionalId(ids: string[], otherIds: string[]): boolean {
  return ids.some((id) => !otherIds.includes(id));
}

/** Returns what a session must refetch, given its subscription before and after `changes`. */
export function listStaleResources(changes: Change[], before: Subscription, after: Subscription): LiveResource[] {
  const resources = changes.flatMap((change) => listChangedResources(change, after));
  const hasGainedMembership = hasAdditionalId(after.memberBusinessIds, before.memberBusinessIds);
  const hasLostMembership = hasAdditionalId(before.memberBusinessIds, after.memberBusinessIds);
  const hasOtherClientBusinesses =
    hasAdditionalId(after.clientBusinessIds, before.clientBusinessIds) ||
    hasAdditionalId(before.clientBusinessIds, after.clientBusinessIds);

  if (hasGainedMembership) resources.push(...MEMBER_RESOURCES.business);
  if (hasLostMembership) resources.push("Account");
  if (hasOtherClientBusinesses) resources.push(...CLIENT_RESOURCES.business);
  return [...new Set(resources)];
}
