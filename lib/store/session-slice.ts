import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** What the app shows: the user's own appointments, or a business. Without `businessId`, their first business. */
export type Workspace = { type: "client" } | { type: "business"; businessId?: string };

export interface SessionState {
  token: string | null;
  workspace: Workspace;
  /** Set when the user chose "I run a business", until the app has offered business setup. */
  isSetupRequested: boolean;
}

const initialState: SessionState = { token: null, workspace: { type: "business" }, isSetupRequested: false };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    setToken(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    setWorkspace(state, action: PayloadAction<Workspace>) {
      state.workspace = action.payload;
    },
    setSetupRequested(state, action: PayloadAction<boolean>) {
      state.isSetupRequested = action.payload;
    },
    /** Every slice that holds the user's data resets itself on this action. */
    clearSession: () => initialState,
  },
  selectors: {
    selectToken: (state) => state.token,
    selectIsSignedOut: (state) => state.token === null,
    selectWorkspace: (state) => state.workspace,
    selectIsSetupRequested: (state) => state.isSetupRequested,
  },
});

export const { setToken, setWorkspace, setSetupRequested, clearSession } = sessionSlice.actions;
export const { selectToken, selectIsSignedOut, selectWorkspace, selectIsSetupRequested } = sessionSlice.selectors;
