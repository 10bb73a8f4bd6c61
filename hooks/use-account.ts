import { selectAccount, selectMembership } from "@/lib/store/account-slice";
import type { Account, Membership } from "@/shared/schemas/user";
import { useAppSelector } from "./use-store";

/** For screens that exist only while a user is signed in. */
export function useAccount(): Account {
  const account = useAppSelector(selectAccount);
  if (!account) throw new Error("useAccount requires a signed-in user");
  return account;
}

/** For screens that exist only while the workspace is a business. */
export function useMembership(): Membership {
  const membership = useAppSelector(selectMembership);
  if (!membership) throw new Error("useMembership requires a business workspace");
  return membership;
}
