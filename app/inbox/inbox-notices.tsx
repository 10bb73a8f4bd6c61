import type { ReactNode } from "react";
import { PushOffNotice } from "@/app/notifications/push-off-notice";
import { PushOfferCard } from "@/app/notifications/push-offer-card";
import { Notice } from "@/components/ui/notice";
import { useAccount, useMembership } from "@/hooks/use-account";
import { useAppDispatch } from "@/hooks/use-store";
import { setWorkspace } from "@/lib/store/session-slice";
import type { Business } from "@/shared/schemas/business";
import { useUnreadBadge } from "./use-unread-badge";

/** Explains an app icon badge that is higher than the count of the inbox on screen. */
function OtherInboxNotice({ business }: { business: Business }): ReactNode {
  const dispatch = useAppDispatch();
  const unreadBadge = useUnreadBadge(business.id);
  if (!unreadBadge) return null;
  return (
    <Notice
      icon="storefront"
      message={`${unreadBadge} unread at ${business.name}`}
      action={{ label: "Switch", onPress: () => dispatch(setWorkspace({ type: "business", businessId: business.id })) }}
    />
  );
}

export function InboxNotices(): ReactNode {
  const { businessId } = useMembership();
  const otherMemberships = useAccount().memberships.filter((membership) => membership.businessId !== businessId);
  return (
    <>
      <PushOfferCard audience="team" />
      <PushOffNotice />
      {otherMemberships.map(({ business }) => (
        <OtherInboxNotice key={business.id} business={business} />
      ))}
    </>
  );
}
