import { api } from "./api";

export const { useCheckHealthQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    checkHealth: build.query<unknown, void>({ query: () => ({ url: "/health" }) }),
  }),
});
