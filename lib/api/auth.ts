import {
  signInResultSchema,
  type RequestCodeInput,
  type SignInResult,
  type VerifyCodeInput,
} from "@/shared/schemas/auth";
import { api } from "./api";

/** Signing out can finish without the server, so its timeout is shorter than the default. */
const LOGOUT_TIMEOUT_MS = 3000;

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<null, RequestCodeInput>({
      query: (data) => ({ method: "POST", url: "/auth/code/request", data }),
    }),
    verifyCode: build.mutation<SignInResult, VerifyCodeInput>({
      query: (data) => ({ method: "POST", url: "/auth/code/verify", data }),
      responseSchema: signInResultSchema,
    }),
    deleteSession: build.mutation<null, void>({
      query: () => ({ method: "POST", url: "/auth/logout", timeout: LOGOUT_TIMEOUT_MS }),
    }),
    deleteAllSessions: build.mutation<null, void>({
      query: () => ({ method: "POST", url: "/auth/logout/all" }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation, useDeleteSessionMutation, useDeleteAllSessionsMutation } =
  authApi;
