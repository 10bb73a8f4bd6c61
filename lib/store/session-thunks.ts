import { accountApi } from "@/lib/api/account";
import { api } from "@/lib/api/api";
import type { SignInResult } from "@/shared/schemas/auth";
import { setToken, setWorkspace } from "./session-slice";
import type { AppThunk } from "./store";
import { REFRESH_TOKEN_KEY } from "./store-dependencies";

export function startSession({ token, refreshToken }: SignInResult): AppThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    dispatch(setToken(token));
  };
}

/** Removes what an ended session leaves outside the slices. Mounted queries would refetch, so it runs after them. */
export function deleteSessionData(): AppThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    dispatch(api.util.resetApiState());
    await secureStorage.removeItem(REFRESH_TOKEN_KEY);
  };
}

/** Shows a business that the user has just created or joined, once the account lists it. */
export function openNewBusiness(businessId: string): AppThunk {
  return async (dispatch) => {
    // A request that is already running can predate the membership, and would be reused.
    await dispatch(accountApi.util.getRunningQueryThunk("getAccount", undefined));
    await dispatch(accountApi.endpoints.getAccount.initiate(undefined, { forceRefetch: true, subscribe: false }));
    dispatch(setWorkspace({ type: "business", businessId }));
  };
}
