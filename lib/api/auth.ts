import {
  signInResultSchema,
  type RequestCodeInput,
  type SignInResult,
  type VerifyCodeInput,
} from "@/shared/schemas/auth";
import { api } from "./api";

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
      query: () => ({ method: "POST", url: "/auth/logout" }),
    }),
  }),
});

export const { useRequestCodeMutation, useVerifyCodeMutation } = authApi;
