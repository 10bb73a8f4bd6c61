import { useMembership } from "@/hooks/use-account";
import { useListStaffQuery } from "@/lib/api/staff";
import type { StaffMember } from "@/shared/schemas/staff";

interface StaffMemberQuery {
  /** Null if the person is not on the team. */
  currentData: StaffMember | null | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Selects one person from the cached list of the team. */
export function useStaffMemberQuery(staffId: string): StaffMemberQuery {
  const { currentData: team, error, isFetching, refetch } = useListStaffQuery(useMembership().businessId);
  const currentData = team && (team.items.find(({ id }) => id === staffId) ?? null);
  return { currentData, error, isFetching, refetch };
}
