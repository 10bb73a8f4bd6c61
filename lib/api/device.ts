import type { Device } from "@/shared/schemas/push";
import { api } from "./api";

export const { useRegisterDeviceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    registerDevice: build.mutation<null, Device>({
      query: (data) => ({ method: "PUT", url: "/me/device", data }),
    }),
  }),
});
