import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";

/** Returns true if the owner is the only staff member. It is false until the team has loaded. */
export function useIsSolo(): boolean {
  return useListStaffQuery(useMembership().businessId).currentData?.items.length === 1;
}
