import type { SessionState, Workspace } from "@/lib/store/session-slice";
import { PERSISTED_STATE_PREFIX, REFRESH_TOKEN_KEY } from "@/lib/store/store-dependencies";
import type { SignInResult } from "@/shared/schemas/auth";

/** Returns the storage entries with which an app on fake adapters starts signed in. */
export function buildSessionStorage(
  { token, refreshToken }: SignInResult,
  workspace: Workspace = { type: "business" },
): [string, string][] {
  const session: SessionState = { token, workspace, isSetupRequested: false };
  return [
    [`${PERSISTED_STATE_PREFIX}session`, JSON.stringify(session)],
    [REFRESH_TOKEN_KEY, refreshToken],
  ];
}
