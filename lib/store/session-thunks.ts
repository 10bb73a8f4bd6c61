import { accountApi } from "@/lib/api/account";
import { api } from "@/lib/api/api";
import { authApi } from "@/lib/api/auth";
import type { SignInResult } from "@/shared/schemas/auth";
import { clearSession, setToken, setWorkspace } from "./session-slice";
import type { AppThunk } from "./store";
import { REFRESH_TOKEN_KEY } from "./store-dependencies";

export function startSession({ token, refreshToken }: SignInResult): AppThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    dispatch(setToken(token));
  };
}

/** Signs out on this phone even if the server cannot be told. Its copy of the session then expires unused. */
export function signOut(): AppThunk {
  return async (dispatch) => {
    await dispatch(authApi.endpoints.deleteSession.initiate());
    dispatch(clearSession());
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
