import { accountSchema, userSchema, type Account, type UpdateUserInput, type User } from "@/shared/schemas/user";
import { api } from "./api";

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<Account, void>({
      query: () => ({ url: "/me" }),
      responseSchema: accountSchema,
      providesTags: ["Account", "Business"],
    }),
    updateUser: build.mutation<User, UpdateUserInput>({
      query: (data) => ({ method: "PATCH", url: "/me", data }),
      responseSchema: userSchema,
      invalidatesTags: ["Account", "Client", "Schedule", "Staff"],
    }),
  }),
});

export const { useGetAccountQuery, useUpdateUserMutation } = accountApi;
