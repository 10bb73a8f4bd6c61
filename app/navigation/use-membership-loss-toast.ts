import { useEffect, useRef } from "react";
import { showToast } from "@/components/ui/toast";
import { useAccount } from "@/hooks/use-account";

/** Explains why a business's screens have closed. The account does not distinguish a removal from a closure. */
export function useMembershipLossToast(): void {
  const { memberships } = useAccount();
  const previousMembershipsRef = useRef(memberships);

  useEffect(() => {
    const businessIds = memberships.map(({ businessId }) => businessId);
    const lostMembership = previousMembershipsRef.current.find(({ businessId }) => !businessIds.includes(businessId));
    previousMembershipsRef.current = memberships;
    if (!lostMembership) return;
    showToast({ message: `You’re no longer on the team at ${lostMembership.business.name}.`, isError: true });
  }, [memberships]);
}
