import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import type { ClientProfile } from "@/shared/schemas/client";
import { ClientFormScreen } from "./client-form-screen";
import { ClientProfileScreen } from "./client-profile-screen";
import { MergeClientScreen } from "./merge-client-screen";

export type ClientsParamList = {
  ClientProfile: { clientId: string };
  /** Without `client`, the form creates one. `searchText` then fills in the field that it resembles. */
  ClientForm: { client?: ClientProfile; searchText?: string; focusedField?: "phone" | "note" };
  MergeClient: { client: ClientProfile };
};

export const CLIENTS_SCREENS = (
  <>
    <Stack.Screen name="ClientProfile" component={ClientProfileScreen} />
    <Stack.Screen name="ClientForm" component={ClientFormScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="MergeClient" component={MergeClientScreen} options={MODAL_OPTIONS} />
  </>
);
