import { MODAL_OPTIONS, Stack } from "@/app/navigation/stack";
import { InvitesScreen } from "./invites-screen";

export type InvitesParamList = {
  Invites: undefined;
};

export const INVITES_SCREENS = <Stack.Screen name="Invites" component={InvitesScreen} options={MODAL_OPTIONS} />;
