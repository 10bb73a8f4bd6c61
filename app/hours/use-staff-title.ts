import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";
import { getShortName } from "@/shared/format/name";

/** Returns `Your hours` or `Ana’s hours` for the subject `hours`, or undefined until the team has loaded. */
export function useStaffTitle(staffId: string, subject: string): string | undefined {
  const membership = useMembership();
  const isCurrentUser = staffId === membership.staffId;
  const { currentData: staff } = useListStaffQuery(membership.businessId, { skip: isCurrentUser });
  if (isCurrentUser) return `Your ${subject}`;
  const staffMember = staff?.items.find(({ id }) => id === staffId);
  return staffMember && `${getShortName(staffMember.name)}’s ${subject}`;
}
