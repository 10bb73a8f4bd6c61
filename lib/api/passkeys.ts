import { signInResultSchema, type SignInResult } from "@/shared/schemas/auth";
import { buildListSchema, type List } from "@/shared/schemas/common";
import {
  authenticationOptionsSchema,
  passkeySchema,
  registrationOptionsSchema,
  type AuthenticationOptions,
  type AuthenticationResponse,
  type Passkey,
  type RegistrationOptions,
  type RegistrationResponse,
} from "@/shared/schemas/passkey";
import { api } from "./api";

export const {
  useListPasskeysQuery,
  useCreateRegistrationOptionsMutation,
  useRegisterPasskeyMutation,
  useDeletePasskeyMutation,
  useCreateAuthenticationOptionsMutation,
  useSignInWithPasskeyMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listPasskeys: build.query<List<Passkey>, void>({
      query: () => ({ url: "/me/passkeys" }),
      responseSchema: buildListSchema(passkeySchema),
      providesTags: ["Passkey"],
    }),
    createRegistrationOptions: build.mutation<RegistrationOptions, void>({
      query: () => ({ method: "POST", url: "/auth/passkey/register/options" }),
      responseSchema: registrationOptionsSchema,
    }),
    registerPasskey: build.mutation<Passkey, RegistrationResponse>({
      query: (data) => ({ method: "POST", url: "/auth/passkey/register", data }),
      responseSchema: passkeySchema,
      invalidatesTags: ["Passkey"],
    }),
    deletePasskey: build.mutation<null, string>({
      query: (passkeyId) => ({ method: "DELETE", url: `/me/passkeys/${passkeyId}` }),
      invalidatesTags: ["Passkey"],
    }),
    createAuthenticationOptions: build.mutation<AuthenticationOptions, void>({
      query: () => ({ method: "POST", url: "/auth/passkey/login/options" }),
      responseSchema: authenticationOptionsSchema,
    }),
    signInWithPasskey: build.mutation<SignInResult, AuthenticationResponse>({
      query: (data) => ({ method: "POST", url: "/auth/passkey/login", data }),
      responseSchema: signInResultSchema,
    }),
  }),
});
