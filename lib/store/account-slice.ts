import { createSlice } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { accountApi } from "@/lib/api/account";
import type { Account, Membership } from "@/shared/schemas/user";
import { clearSession, selectWorkspace } from "./session-slice";
import type { RootState } from "./store";

/** A persisted copy of `GET /me`, so that the app opens without waiting for the network. */
export const accountSlice = createSlice({
  name: "account",
  initialState: { current: null as Account | null },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(clearSession, () => ({ current: null }))
      .addMatcher(accountApi.endpoints.getAccount.matchFulfilled, (state, action) => {
        state.current = copyWithStructuralSharing(state.current, action.payload);
      })
      .addMatcher(accountApi.endpoints.updateUser.matchFulfilled, (state, action) => {
        if (state.current) state.current.user = action.payload;
      });
  },
  selectors: { selectAccount: (state) => state.current },
});

export const { selectAccount } = accountSlice.selectors;

/** Returns the membership of the business on screen, or undefined if the app shows the user's own appointments. */
export function selectMembership(state: RootState): Membership | undefined {
  const workspace = selectWorkspace(state);
  if (workspace.type === "client") return undefined;
  const memberships = selectAccount(state)?.memberships;
  return memberships?.find(({ businessId }) => businessId === workspace.businessId) ?? memberships?.[0];
}

export function selectIsMember(state: RootState, businessId: string): boolean {
  return selectAccount(state)?.memberships.some((membership) => membership.businessId === businessId) ?? false;
}
